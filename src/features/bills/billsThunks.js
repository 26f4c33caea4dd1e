import { toDecimalString } from '../../utils/decimal';
import { createId } from '../../utils/ids';
import { selectRecord } from '../records/recordsSelectors';
import { saveRecord } from '../records/recordsThunks';
import { calculateBillTotals } from './billRules';

/** Saves `changes` with the totals that follow from them. */
export const saveBill = (id, changes) => (dispatch, getState) => {
  const bill = { ...selectRecord(getState(), 'bill', id), ...changes };
  return dispatch(
    saveRecord({
      entityType: 'bill',
      id,
      changes: { ...changes, ...calculateBillTotals(bill) },
    }),
  );
};

export const addBillPayments = (bill, payments) =>
  saveBill(bill.id, {
    payments: [
      ...bill.payments,
      ...payments.map(payment => ({
        ...payment,
        id: createId(),
        amount: toDecimalString(payment.amount),
      })),
    ],
  });

export const reverseBillPayment = (bill, paymentId) =>
  saveBill(bill.id, {
    payments: bill.payments.filter(payment => payment.id !== paymentId),
  });
