import { createId } from '../../utils/ids';
import { selectRecord } from '../records/recordsSelectors';
import { enqueueCommand, loadCollection } from '../records/recordsThunks';
import { calculatePaymentOutcome, isActive } from './paymentRules';
import { selectDocumentWriteOffs } from './paymentsSelectors';

/** @typedef {import('../../services/api/schema').PaymentInput} PaymentInput */
/** @typedef {import('../../services/api/schema').WriteOffInput} WriteOffInput */

const loadWriteOffs = documentId => async (dispatch, getState) => {
  await dispatch(loadCollection('writeOff'));
  return selectDocumentWriteOffs(getState(), documentId);
};

const toWriteOffPayload = ({ id, kind, amount }) => ({ id, kind, amount });

/** @param {Omit<WriteOffInput, 'id'>} writeOff */
export const recordWriteOff = writeOff =>
  enqueueCommand({
    name: 'recordWriteOff',
    recordId: writeOff.documentId,
    payload: { id: createId(), paymentId: null, ...writeOff },
  });

/**
 * Writes off `principal` and waives `fees`, skipping either if it is zero.
 *
 * @param {Omit<WriteOffInput, 'id' | 'amount'>} writeOff
 */
export const settleRemainder =
  (writeOff, { principal, fees }) =>
  async dispatch => {
    if (principal.gt(0)) {
      await dispatch(
        recordWriteOff({ ...writeOff, amount: principal.toFixed(2) }),
      );
    }
    if (fees.gt(0)) {
      await dispatch(
        recordWriteOff({
          ...writeOff,
          kind: 'feeWaiver',
          amount: fees.toFixed(2),
        }),
      );
    }
  };

/**
 * @param {Omit<PaymentInput, 'id'>} payment
 * @param {'cashDiscount' | 'badDebt' | null} [remainderKind] Settles what the payment leaves open.
 */
export const recordPayment =
  (payment, remainderKind) => async (dispatch, getState) => {
    const { documentId, amount, date } = payment;
    const id = createId();
    await dispatch(loadCollection('document'));
    const writeOffs = await dispatch(loadWriteOffs(documentId));
    const invoice = selectRecord(getState(), 'document', documentId);
    const outcome = calculatePaymentOutcome(invoice, amount, writeOffs);

    await dispatch(
      enqueueCommand({
        name: 'recordPayment',
        recordId: documentId,
        payload: {
          id,
          note: '',
          ...payment,
          recoveredAmount: outcome.recovered.toFixed(2),
        },
      }),
    );
    if (remainderKind) {
      await dispatch(
        settleRemainder(
          { documentId, date, paymentId: id, kind: remainderKind },
          outcome,
        ),
      );
    }
  };

/** Reverses a payment or a refund, together with its write-offs. */
export const reversePayment =
  ({ id, documentId, amount, recoveredAmount = '0' }) =>
  async dispatch => {
    const writeOffs = (await dispatch(loadWriteOffs(documentId)))
      .filter(writeOff => writeOff.paymentId === id && isActive(writeOff))
      .map(toWriteOffPayload);
    await dispatch(
      enqueueCommand({
        name: 'reversePayment',
        recordId: documentId,
        payload: {
          id,
          amount,
          recoveredAmount,
          writeOffs,
          reversedAt: new Date().toISOString(),
        },
      }),
    );
  };

export const reverseWriteOff = writeOff =>
  enqueueCommand({
    name: 'reverseWriteOff',
    recordId: writeOff.documentId,
    payload: {
      ...toWriteOffPayload(writeOff),
      reversedAt: new Date().toISOString(),
    },
  });

export const cancelOpeningReceivable = documentId =>
  enqueueCommand({
    name: 'cancelOpeningReceivable',
    recordId: documentId,
    payload: { cancelledAt: new Date().toISOString() },
  });
