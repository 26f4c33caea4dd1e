import { calculateInvoicedTotal, listActiveInvoices } from './deductions';
import { getDisplayStatus } from './documentStatus';
import { DOCUMENT_TYPES } from './documentTypes';

const CLOSED_STATUSES = ['paid', 'cancelled', 'expired'];

const hasFollowUp = ({ id }, documents) =>
  documents.some(({ sourceDocId }) => sourceDocId === id);

const isAwaitingInvoice = (order, documents) => {
  const types = listActiveInvoices(order.id, documents).map(({ type }) => type);
  return (
    !types.includes('finalInvoice') &&
    (types.includes('partialInvoice') ||
      Number(calculateInvoicedTotal(order.id, documents)) <
        Number(order.grossTotal))
  );
};

/**
 * @param {object[]} documents Those of the same job.
 * @returns {'send' | 'sign' | 'convert' | null} What a locked document is waiting for, payments aside.
 */
export const findNextStep = (document, documents, today) => {
  const { type } = document;
  const { isInvoice, isSignable, conversionTargets } = DOCUMENT_TYPES[type];
  if (
    document.archivedAt ||
    document.declinedAt ||
    document.isOpening ||
    CLOSED_STATUSES.includes(getDisplayStatus(document, today))
  ) {
    return null;
  }
  if (hasFollowUp(document, documents)) {
    return type === 'order' && isAwaitingInvoice(document, documents)
      ? 'convert'
      : null;
  }
  const hasReachedContact =
    document.deliveries.some(({ status }) => status !== 'failed') ||
    document.signedAt ||
    document.acceptedAt;
  if (hasReachedContact || type === 'inquiry') {
    return conversionTargets.length > 0 && !isInvoice ? 'convert' : null;
  }
  if (isSignable && (type !== 'offer' || document.isNumberPending)) {
    return 'sign';
  }
  return document.finalizedAt ? 'send' : null;
};

export const isAwaitingDecision = (document, documents) =>
  document.type === 'offer' &&
  !(document.acceptedAt || document.declinedAt || document.archivedAt) &&
  !hasFollowUp(document, documents);
