import { NAME_MAX_LENGTH } from '../../constants/limits';
import { createId } from '../../utils/ids';
import { trimFields } from '../../utils/recordFields';
import { getDocumentTitle } from '../documents/documentTypes';
import {
  fromBillLineInput,
  negateBillLine,
  toBillLineInput,
} from './billLines';
import { calculateBillTotals } from './billRules';

/** The form's `paymentMethod` of a bill that is not paid at once. */
export const NOT_PAID = 'notPaid';

/** A business that charges no VAT deducts none, and that of an opening balance is in the earlier ledger. */
export const isVatDeductible = (company, isOpeningBalance) =>
  company.taxTreatment !== 'exempt' && !isOpeningBalance;

export const getDefaultVatRate = (company, hasVat) =>
  (hasVat && company.defaultVat[0]) || '0';

const getOrderValues = (order, defaultLine, hasVat) => {
  const isReverseCharge = order.taxTreatment === 'reverseCharge';
  const lines = order.vatBreakdown
    .filter(({ net }) => Number(net) !== 0)
    .map(amounts => {
      const input = toBillLineInput({ ...defaultLine, ...amounts }, false);
      return hasVat && !isReverseCharge
        ? input
        : { ...defaultLine, amount: input.amount };
    });
  return {
    description: (order.subject || getDocumentTitle(order)).slice(
      0,
      NAME_MAX_LENGTH,
    ),
    contactId: order.contactId,
    siteId: order.siteId,
    purchaseOrderId: order.id,
    isReverseCharge,
    lines: lines.length > 0 ? lines : [defaultLine],
  };
};

/** Returns the form values of a new bill, which takes supplier, site and amounts from a `purchaseOrder`. */
export const buildNewBillValues = ({
  company,
  date,
  purchaseOrder,
  accountId = null,
  siteId = null,
  isOpeningBalance = false,
}) => {
  const hasVat =
    isVatDeductible(company, isOpeningBalance) ||
    purchaseOrder?.taxTreatment === 'reverseCharge';
  const vatRate = getDefaultVatRate(company, hasVat);
  const defaultLine = { accountId, amount: '', vatRate, statedVat: '' };
  return {
    date,
    dueDate: null,
    description: '',
    reference: '',
    contactId: null,
    siteId,
    purchaseOrderId: null,
    isCredit: false,
    isReverseCharge: false,
    isOpeningBalance,
    receiptUrls: [],
    lines: [defaultLine],
    paymentMethod: NOT_PAID,
    ...(purchaseOrder && getOrderValues(purchaseOrder, defaultLine, hasVat)),
  };
};

const pickHeaderFields = source => ({
  date: source.date,
  dueDate: source.dueDate,
  description: source.description,
  reference: source.reference,
  contactId: source.contactId,
  siteId: source.siteId,
  purchaseOrderId: source.purchaseOrderId,
  isReverseCharge: source.isReverseCharge,
  isOpeningBalance: source.isOpeningBalance,
  receiptUrls: source.receiptUrls,
});

export const toBillFormValues = bill => {
  const isCredit = Number(bill.grossTotal) < 0;
  const lines = isCredit ? bill.lines.map(negateBillLine) : bill.lines;
  return {
    ...pickHeaderFields(bill),
    isCredit,
    lines: lines.map(line => toBillLineInput(line, bill.isReverseCharge)),
    paymentMethod: NOT_PAID,
  };
};

/** A supplier's credit is typed with positive amounts and stored with negative ones. */
export const toBillFields = values => {
  const lines = values.lines.map(input =>
    fromBillLineInput(input, values.isReverseCharge),
  );
  return {
    ...trimFields(pickHeaderFields(values)),
    lines: values.isCredit ? lines.map(negateBillLine) : lines,
  };
};

/** Adds a payment of the total on the bill's date, unless the bill is not paid yet. */
export const toNewBillFields = values => {
  const fields = { ...toBillFields(values), payments: [] };
  const { grossTotal } = calculateBillTotals(fields);
  if (values.paymentMethod === NOT_PAID || Number(grossTotal) === 0) {
    return fields;
  }
  const payment = {
    id: createId(),
    date: values.date,
    amount: grossTotal,
    method: values.paymentMethod,
  };
  return { ...fields, dueDate: null, payments: [payment] };
};
