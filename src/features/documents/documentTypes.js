const DEFAULT_BEHAVIOR = {
  /** Role of the contact that receives the document; null for any. */
  contactRole: 'customer',
  /** Catalog prices and units of its lines: 'sell', 'buy', or null when it shows no prices. */
  priceSide: 'sell',
  /** Meaning of dueDate: a key of DUE_DATE_KINDS, or null when the type has none. */
  dueDateKind: null,
  /** Whether the document posts to receivables and accepts payments. */
  isInvoice: false,
  /** Whether the user can start the document without a source, or copy it. */
  isCreatable: true,
  isSignable: false,
  hasServicePeriod: false,
  hasOptionalItems: false,
  hasTimeEntries: false,
  /** Whether it has the fields `fault` and `workDone`. */
  hasRepairDetails: false,
  /** Types that a final document converts to, the usual one first. */
  conversionTargets: [],
};

const INVOICE_BEHAVIOR = {
  icon: 'receipt-long',
  dueDateKind: 'payment',
  isInvoice: true,
  hasServicePeriod: true,
  hasTimeEntries: true,
  conversionTargets: ['creditNote'],
};

const defineType = definition => ({ ...DEFAULT_BEHAVIOR, ...definition });

const DUE_DATE_KINDS = {
  payment: { label: 'Due date', prefix: 'due' },
  validity: { label: 'Valid until', prefix: 'valid until' },
  delivery: { label: 'Delivery date', prefix: 'deliver by' },
};

/** In the order in which pickers list them. */
export const DOCUMENT_TYPES = {
  offer: defineType({
    label: 'Offer',
    icon: 'request-quote',
    description: 'Quote a price for a job',
    dueDateKind: 'validity',
    isSignable: true,
    hasOptionalItems: true,
    conversionTargets: ['order', 'invoice'],
  }),
  order: defineType({
    label: 'Order',
    icon: 'assignment-turned-in',
    description: 'Confirm the work you agreed on',
    hasServicePeriod: true,
    conversionTargets: [
      'invoice',
      'partialInvoice',
      'finalInvoice',
      'deliveryNote',
      'purchaseOrder',
    ],
  }),
  invoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Invoice',
    description: 'Bill the work you have done',
  }),
  hourlyReport: defineType({
    label: 'Hourly report',
    icon: 'schedule',
    description: 'Have your hours signed off',
    isSignable: true,
    hasServicePeriod: true,
    hasTimeEntries: true,
    conversionTargets: ['invoice'],
  }),
  repairOrder: defineType({
    label: 'Repair order',
    icon: 'build',
    description: 'Record a fault and the work done',
    isSignable: true,
    hasServicePeriod: true,
    hasTimeEntries: true,
    hasRepairDetails: true,
    conversionTargets: ['invoice'],
  }),
  deliveryNote: defineType({
    label: 'Delivery note',
    icon: 'local-shipping',
    description: 'List what was delivered, without prices',
    priceSide: null,
    isSignable: true,
    conversionTargets: ['invoice'],
  }),
  purchaseOrder: defineType({
    label: 'Purchase order',
    icon: 'shopping-cart',
    description: 'Order material from a supplier',
    contactRole: 'supplier',
    priceSide: 'buy',
    dueDateKind: 'delivery',
    conversionTargets: ['deliveryNote'],
  }),
  inquiry: defineType({
    label: 'Inquiry',
    icon: 'contact-support',
    description: 'Note a request, or ask a supplier for prices',
    contactRole: null,
    priceSide: null,
    hasOptionalItems: true,
    conversionTargets: ['offer', 'purchaseOrder'],
  }),
  creditNote: defineType({
    label: 'Credit note',
    icon: 'undo',
    description: 'Give a customer money off',
  }),
  partialInvoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Partial invoice',
    description: 'Bill a deposit or the work done so far',
    isCreatable: false,
  }),
  finalInvoice: defineType({
    ...INVOICE_BEHAVIOR,
    label: 'Final invoice',
    description: 'Bill the order, less earlier invoices',
    isCreatable: false,
  }),
  reminder: defineType({
    label: 'Reminder',
    icon: 'notifications-active',
    priceSide: null,
    dueDateKind: 'payment',
    isCreatable: false,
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
