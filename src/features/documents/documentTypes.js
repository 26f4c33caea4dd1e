const DEFAULT_BEHAVIOR = {
  /** Role of the contact that receives the document. */
  contactRole: 'customer',
  /** Meaning of dueDate: a key of DUE_DATE_KINDS, or null when the type has none. */
  dueDateKind: null,
  /** Whether the document posts to receivables and accepts payments. */
  isInvoice: false,
  /** Whether the user can start the document without a source, or copy it. */
  isCreatable: false,
  /** Types that a final document converts to, the usual one first. */
  conversionTargets: [],
};

const INVOICE_BEHAVIOR = { dueDateKind: 'payment', isInvoice: true };

const defineType = definition => ({ ...DEFAULT_BEHAVIOR, ...definition });

const DUE_DATE_KINDS = {
  payment: { label: 'Due date', prefix: 'due' },
  validity: { label: 'Valid until', prefix: 'valid until' },
};

export const DOCUMENT_TYPES = {
  inquiry: defineType({ label: 'Inquiry', icon: 'contact-support' }),
  offer: defineType({
    label: 'Offer',
    icon: 'request-quote',
    description: 'Quote a price for a job',
    dueDateKind: 'validity',
    isCreatable: true,
    conversionTargets: ['order', 'invoice'],
  }),
  order: defineType({
    label: 'Order',
    icon: 'assignment-turned-in',
    description: 'Confirm the work you agreed on',
    isCreatable: true,
    conversionTargets: ['invoice'],
  }),
  purchaseOrder: defineType({
    label: 'Purchase order',
    icon: 'shopping-cart',
    contactRole: 'supplier',
  }),
  deliveryNote: defineType({ label: 'Delivery note', icon: 'local-shipping' }),
  invoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Invoice',
    icon: 'receipt-long',
    description: 'Bill the work you have done',
    isCreatable: true,
  }),
  partialInvoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Partial invoice',
    icon: 'receipt-long',
  }),
  finalInvoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Final invoice',
    icon: 'receipt-long',
  }),
  creditNote: defineType({ label: 'Credit note', icon: 'undo' }),
  hourlyReport: defineType({ label: 'Hourly report', icon: 'schedule' }),
  repairOrder: defineType({ label: 'Repair order', icon: 'build' }),
  reminder: defineType({
    label: 'Reminder',
    icon: 'notifications-active',
    dueDateKind: 'payment',
  }),
};

export const CREATABLE_TYPES = Object.keys(DOCUMENT_TYPES).filter(
  type => DOCUMENT_TYPES[type].isCreatable,
);

/** The type's label for use inside a sentence, such as "partial invoice". */
export const getTypeNoun = type => DOCUMENT_TYPES[type].label.toLowerCase();

/** Such as "Invoice INV-0146", or "Invoice" before a number is assigned. */
export const getDocumentTitle = ({ type, number }) =>
  [DOCUMENT_TYPES[type].label, number].filter(Boolean).join(' ');

/** @returns {{label: string, prefix: string} | undefined} Undefined when `type` has no dueDate. */
export const getDueDateWording = type =>
  DUE_DATE_KINDS[DOCUMENT_TYPES[type].dueDateKind];
