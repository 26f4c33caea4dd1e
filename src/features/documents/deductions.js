import { sumDecimals } from '../../utils/decimal';
import { createLookup } from '../../utils/segmentedList';
import { findSource, listFollowUps } from './documentChain';
import { isEditable } from './documentStatus';
import { DOCUMENT_TYPES } from './documentTypes';
import {
  areBreakdownsEqual,
  getBilledBreakdown,
  subtractBreakdown,
  sumBreakdown,
} from './vatBreakdown';

// `documents` must include the other documents of the same job. One whose
// number is pending counts as final, because it reaches the server first.

const listByOrderId = createLookup(document => document.orderId);

const listCreditNotes = (invoice, documents) =>
  listFollowUps(documents, invoice.id).filter(
    document => document.type === 'creditNote' && !isEditable(document),
  );

/** What `invoice` bills at each rate, less its credit notes. */
export const getUncreditedBreakdown = (invoice, documents) =>
  subtractBreakdown(
    getBilledBreakdown(invoice),
    listCreditNotes(invoice, documents).flatMap(getBilledBreakdown),
  );

export const calculateUncreditedTotal = (invoice, documents) =>
  sumBreakdown(getUncreditedBreakdown(invoice, documents)).grossTotal;

export const isCancelled = (invoice, documents) =>
  Boolean(invoice.cancelledAt) ||
  (listCreditNotes(invoice, documents).length > 0 &&
    Number(calculateUncreditedTotal(invoice, documents)) <= 0);

/** The finalized invoices of any type that bill an order and are not cancelled, oldest first. */
export const listActiveInvoices = (orderId, documents) =>
  (orderId ? listByOrderId(documents, orderId) : [])
    .filter(
      document =>
        DOCUMENT_TYPES[document.type].isInvoice &&
        !isEditable(document) &&
        !isCancelled(document, documents),
    )
    .sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );

export const findActiveFinalInvoice = (orderId, documents) =>
  listActiveInvoices(orderId, documents).find(
    ({ type }) => type === 'finalInvoice',
  );

/** The gross amount that the invoices of an order bill, less their credit notes. */
export const calculateInvoicedTotal = (orderId, documents) =>
  sumDecimals(
    listActiveInvoices(orderId, documents).map(invoice =>
      calculateUncreditedTotal(invoice, documents),
    ),
  ).toFixed(2);

const buildDeduction = ({ id, number }, vatBreakdown) => ({
  documentId: id,
  number: number ?? '',
  vatBreakdown,
});

const listInvoiceDeductions = ({ orderId }, documents) =>
  listActiveInvoices(orderId, documents).map(invoice =>
    buildDeduction(invoice, getUncreditedBreakdown(invoice, documents)),
  );

/** A credit note that repeats the amounts of its invoice also repeats that invoice's deductions. */
const listCreditDeductions = (creditNote, documents) => {
  const invoice = findSource(creditNote, documents);
  if (
    !invoice ||
    !areBreakdownsEqual(creditNote.vatBreakdown, invoice.vatBreakdown)
  ) {
    return [];
  }
  const earlierCreditNotes = creditNote.isCancellation
    ? listCreditNotes(invoice, documents)
    : [];
  return [
    ...invoice.deductions,
    ...earlierCreditNotes.map(earlier =>
      buildDeduction(earlier, getBilledBreakdown(earlier)),
    ),
  ];
};

const DEDUCTION_RULES = {
  finalInvoice: listInvoiceDeductions,
  creditNote: listCreditDeductions,
};

/** Whether other documents can still change the totals of `document`. */
export const hasVariableDeductions = document =>
  document.type in DEDUCTION_RULES && isEditable(document);

/** Returns `deductions` and the remaining totals for a draft whose vatBreakdown is current. */
export const calculateDeductionFields = (draft, documents) => {
  const deductions = DEDUCTION_RULES[draft.type]?.(draft, documents) ?? [];
  return {
    deductions,
    ...sumBreakdown(getBilledBreakdown({ ...draft, deductions })),
  };
};
