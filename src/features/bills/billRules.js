import { sumDecimals, toDecimalString } from '../../utils/decimal';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentRules';

export const PAYMENT_METHOD_OPTIONS = ['bank', 'cash', 'card'].map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

/**
 * Returns the fields that the server computes, for display until it has.
 *
 * @param {import('../../services/api/schema').BillInput} bill
 */
export const calculateBillTotals = ({ lines, payments, isReverseCharge }) => {
  const netTotal = sumDecimals(lines.map(line => line.net));
  const grossTotal = isReverseCharge
    ? netTotal
    : netTotal.plus(sumDecimals(lines.map(line => line.vat)));
  const paidTotal = sumDecimals(payments.map(payment => payment.amount));
  return {
    netTotal: toDecimalString(netTotal),
    grossTotal: toDecimalString(grossTotal),
    balance: toDecimalString(grossTotal.minus(paidTotal)),
  };
};

export const isBillOpen = bill => Number(bill.balance) !== 0;

export const sumBillBalances = bills =>
  sumDecimals(bills.map(bill => bill.balance));

export const getBillBadge = (bill, today) => {
  if (!isBillOpen(bill)) {
    return { label: 'Paid', tone: 'success' };
  }
  if (Number(bill.balance) < 0) {
    return { label: 'Credit', tone: 'info' };
  }
  if (bill.dueDate && bill.dueDate < today) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return {
    label: bill.payments.length > 0 ? 'Partly paid' : 'Unpaid',
    tone: 'warning',
  };
};

/** Sorts newest first. A bill that the server has not confirmed has no `createdAt`, and leads its date. */
export const sortBills = bills =>
  bills
    .map(bill => ({ bill, key: `${bill.date} ${bill.createdAt ?? '~'}` }))
    .sort((first, second) => (first.key < second.key ? 1 : -1))
    .map(({ bill }) => bill);

/** Returns the account of the supplier's latest bill, or null. */
export const findUsualAccountId = (bills, contactId) =>
  sortBills(
    bills.filter(
      bill =>
        contactId && bill.contactId === contactId && !bill.isOpeningBalance,
    ),
  )[0]?.lines[0].accountId ?? null;

/** Returns another bill with the same supplier and number, or of the same purchase order. */
export const findPossibleDuplicate = (
  bills,
  { contactId, reference, purchaseOrderId },
) => {
  const number = reference.trim().toLowerCase();
  return bills.find(
    bill =>
      (purchaseOrderId && bill.purchaseOrderId === purchaseOrderId) ||
      (number &&
        bill.contactId === contactId &&
        bill.reference.toLowerCase() === number),
  );
};
