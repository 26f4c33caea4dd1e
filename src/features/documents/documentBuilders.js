import { addDays } from '../../utils/dates';
import { DOCUMENT_TYPES } from './documentTypes';
import { calculateTotals } from './totals';

/** Returns a draft with every field that the server would return, apart from identity and version. */
export const buildDocument = fields => ({
  contactId: null,
  siteId: null,
  sourceDocId: null,
  tenderId: null,
  orderId: null,
  number: null,
  status: 'draft',
  dueDate: null,
  serviceStartDate: null,
  serviceEndDate: null,
  subject: '',
  introText: '',
  closingText: '',
  buyerReference: '',
  fault: '',
  workDone: '',
  isCancellation: false,
  taxTreatment: 'standard',
  priceMode: 'net',
  fixedPrice: null,
  positions: [],
  isOpening: false,
  itemCount: 0,
  timeEntryIds: [],
  vatBreakdown: [],
  deductions: [],
  adjustmentNet: '0',
  netTotal: '0',
  vatTotal: '0',
  grossTotal: '0',
  paidTotal: '0',
  creditedTotal: '0',
  writtenOffTotal: '0',
  feeTotal: '0',
  balance: '0',
  dunningLevel: 0,
  finalizedAt: null,
  sentAt: null,
  acceptedAt: null,
  declinedAt: null,
  signedAt: null,
  cancelledAt: null,
  archivedAt: null,
  pdfUrl: null,
  deliveries: [],
  ...fields,
});

export const getDefaultVatRate = company => company.defaultVat[0] ?? '0';

/** The document fields that follow from the choice of contact. */
export const getContactDefaults = (contact, company) => ({
  contactId: contact.id,
  taxTreatment: contact.taxTreatment ?? company.taxTreatment,
  buyerReference: contact.buyerReference,
});

/** The server-computed fields that lists show before a draft has synchronized. */
export const calculateSummaryFields = (draft, company) => ({
  ...calculateTotals(draft, getDefaultVatRate(company)),
  itemCount: draft.positions.filter(({ kind }) => kind === 'item').length,
  timeEntryIds: [
    ...new Set(
      draft.positions.flatMap(({ timeEntryIds }) => timeEntryIds ?? []),
    ),
  ],
});

/** @returns {number | undefined} Days from the document date to the default dueDate. */
export const getDefaultTermDays = ({ type, contact, company }) =>
  ({
    payment: contact?.paymentTermDays ?? company.paymentTermDays,
    validity: company.offerValidityDays,
  })[DOCUMENT_TYPES[type].dueDateKind];

/** The stored dueDate, or the one that the server assigns at finalize. */
export const resolveDueDate = ({ document, contact, company }) => {
  const termDays = getDefaultTermDays({
    type: document.type,
    contact,
    company,
  });
  return (
    document.dueDate ??
    (termDays === undefined ? null : addDays(document.date, termDays))
  );
};
