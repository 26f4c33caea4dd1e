import { toDecimal } from '../../utils/decimal';
import {
  calculateInvoicedTotal,
  calculateUncreditedTotal,
  findActiveFinalInvoice,
  isCancelled,
  listActiveInvoices,
} from './deductions';
import { listAncestors, listDescendants } from './documentChain';
import { isEditable } from './documentStatus';
import { DOCUMENT_TYPES, getTypeNoun } from './documentTypes';

// Each function returns a message for the user, or null. `documents` are those of the job.

const describeDocument = document =>
  document.number
    ? `${getTypeNoun(document.type)} ${document.number}`
    : `${isEditable(document) ? 'a draft' : 'a finalized'} ${getTypeNoun(document.type)}`;

/** Why the server would not finalize any document of `type` made from `source`. */
export const findConversionError = (source, type, documents) => {
  const orderId = source.type === 'order' ? source.id : source.orderId;
  const finalInvoice = findActiveFinalInvoice(orderId, documents);
  if (DOCUMENT_TYPES[type].isInvoice && finalInvoice) {
    return `This order is closed by ${describeDocument(finalInvoice)}.`;
  }
  if (type !== 'creditNote') {
    return null;
  }
  if (isCancelled(source, documents)) {
    return 'This invoice is already cancelled.';
  }
  return finalInvoice && finalInvoice.id !== source.id
    ? `This invoice is deducted in ${describeDocument(finalInvoice)}. Credit the final invoice instead, or cancel it first.`
    : null;
};

/** Why the server would not finalize `draft` after the other documents of its job. */
export const findBillingError = (draft, documents, { formatMoney }) => {
  const [source] = listAncestors(draft, documents);
  if (!source) {
    return null;
  }
  if (isEditable(source)) {
    return `First finalize the ${getTypeNoun(source.type)} that this one was made from.`;
  }
  const conversionError = findConversionError(source, draft.type, documents);
  if (conversionError) {
    return conversionError;
  }
  const grossTotal = toDecimal(draft.grossTotal);
  if (draft.deductions.length > 0 && grossTotal.lt(0)) {
    return `The earlier invoices bill more than this one. Credit ${formatMoney(grossTotal.abs())} of them first.`;
  }
  const creditableTotal = calculateUncreditedTotal(source, documents);
  return draft.type === 'creditNote' && grossTotal.gt(creditableTotal)
    ? `Only ${formatMoney(creditableTotal)} of the invoice is left to credit.`
    : null;
};

/** The invoices that bill `source`: its own, and those made directly from one of its sources. */
const listCoveringInvoices = (source, documents) => {
  const ancestorIds = listAncestors(source, documents).map(({ id }) => id);
  return [
    ...listDescendants(source, documents),
    ...documents.filter(({ sourceDocId }) => ancestorIds.includes(sourceDocId)),
  ].filter(
    document =>
      DOCUMENT_TYPES[document.type].isInvoice &&
      !isCancelled(document, documents),
  );
};

const findDuplicate = (source, type, documents) => {
  if (!DOCUMENT_TYPES[type].isInvoice) {
    return documents.find(
      document =>
        document.sourceDocId === source.id &&
        document.type === type &&
        (type !== 'creditNote' || isEditable(document)),
    );
  }
  // Partial and final invoices build on the finalized invoices of their order.
  const expected =
    type === 'invoice' ? [] : listActiveInvoices(source.id, documents);
  return listCoveringInvoices(source, documents).find(
    invoice => !expected.includes(invoice),
  );
};

/** Warns before `source` is converted to `type`, or invoiced, a second time. */
export const findDuplicateWarning = (source, type, documents) => {
  const duplicate = findDuplicate(source, type, documents);
  if (!duplicate) {
    return null;
  }
  const advice = DOCUMENT_TYPES[type].isInvoice
    ? 'Another invoice may bill the same work twice.'
    : 'Continue only if you want a second one.';
  return `This job already has ${describeDocument(duplicate)}. ${advice}`;
};

/** What the user should know before finalizing an invoice that the server would accept. */
export const findBillingWarning = (draft, documents, { formatMoney }) => {
  const [source] = listAncestors(draft, documents);
  if (!source || !DOCUMENT_TYPES[draft.type].isInvoice) {
    return null;
  }
  const excess = toDecimal(calculateInvoicedTotal(draft.orderId, documents))
    .plus(draft.grossTotal)
    .minus(source.grossTotal);
  if (draft.type === 'partialInvoice' && excess.gt(0)) {
    return `With this one, the invoices exceed the order by ${formatMoney(excess)}.`;
  }
  const lockedDocuments = documents.filter(document => !isEditable(document));
  return findDuplicateWarning(source, draft.type, lockedDocuments);
};
