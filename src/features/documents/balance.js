import Big from 'big.js';
import { DOCUMENT_TYPES } from './documentTypes';

/** @typedef {import('../../services/api/schema').Document} Document */

/**
 * Whether the document carries a balance. A credit note with a source lowers
 * the balance of its invoice instead.
 *
 * @param {Document} document
 */
export const acceptsPayments = ({
  type,
  finalizedAt,
  isNumberPending,
  sourceDocId,
}) =>
  Boolean(finalizedAt || isNumberPending) &&
  (DOCUMENT_TYPES[type].isInvoice || (type === 'creditNote' && !sourceDocId));

const sumSettled = ({ paidTotal, creditedTotal, writtenOffTotal }) =>
  new Big(paidTotal).plus(creditedTotal).plus(writtenOffTotal);

// A credit note has a positive total and is settled by negative payments.
const applySign = ({ type }, amount) =>
  new Big(amount).times(type === 'creditNote' ? -1 : 1);

/**
 * @param {Document} document
 * @returns {string} What the contact owes; negative when it is owed to the contact.
 */
export const calculateBalance = document =>
  acceptsPayments(document)
    ? applySign(document, document.grossTotal)
        .plus(document.feeTotal)
        .minus(sumSettled(document))
        .toFixed(2)
    : '0.00';

/** @param {Document} document */
export const deriveStatus = document => {
  if (document.archivedAt) {
    return 'archived';
  }
  if (document.cancelledAt) {
    return 'cancelled';
  }
  if (acceptsPayments(document)) {
    if (applySign(document, sumSettled(document)).gte(document.grossTotal)) {
      return 'paid';
    }
    if (applySign(document, document.paidTotal).gt(0)) {
      return 'partlyPaid';
    }
  }
  if (document.sentAt) {
    return 'sent';
  }
  return document.finalizedAt ? 'final' : 'draft';
};

/** Returns `facts` together with the balance and status that they give `document`. */
export const deriveChanges = (document, facts) => {
  const updated = { ...document, ...facts };
  return {
    ...facts,
    balance: calculateBalance(updated),
    status: deriveStatus(updated),
  };
};

const clampToZero = amount => (amount.lt(0) ? new Big(0) : amount);

/**
 * Returns what a credit note over `amount` changes on `invoice`. It reverses
 * write-offs first; the last credit cancels the invoice and waives its unpaid fees.
 */
export const deriveCreditChanges = (invoice, { amount, creditedAt }) => {
  const creditedTotal = new Big(invoice.creditedTotal).plus(amount);
  const writtenOffTotal = new Big(invoice.writtenOffTotal).minus(amount);
  const paidFees = new Big(invoice.feeTotal).minus(
    clampToZero(new Big(invoice.balance)),
  );
  return deriveChanges(invoice, {
    creditedTotal: creditedTotal.toFixed(2),
    writtenOffTotal: clampToZero(writtenOffTotal).toFixed(2),
    ...(creditedTotal.gte(invoice.grossTotal) && {
      cancelledAt: creditedAt,
      feeTotal: clampToZero(paidFees).toFixed(2),
    }),
  });
};
