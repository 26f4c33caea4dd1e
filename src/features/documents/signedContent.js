import isEqual from 'fast-deep-equal';
import { toDecimalString } from '../../utils/decimal';
import { buildOutline } from '../positions/outline';

const TEXT_FIELDS = [
  'type',
  'contactId',
  'siteId',
  'date',
  'subject',
  'introText',
  'closingText',
  'fault',
  'workDone',
];

// Finalizing fills these in when they are empty.
const DEFAULTED_FIELDS = ['dueDate', 'serviceStartDate', 'serviceEndDate'];

const normalizeRow = ({ depth, position }) => [
  depth,
  ...['text', 'description', 'unit'].map(field => position[field] ?? ''),
  ...['qty', 'unitPrice', 'discountPct'].map(field =>
    toDecimalString(position[field] ?? 0),
  ),
  Boolean(position.isOptional),
  position.timeEntryIds ?? [],
];

/** What a signer saw of `document`, in a form that a round trip to the server leaves unchanged. */
export const extractSignedContent = document => ({
  header: Object.fromEntries(
    [...TEXT_FIELDS, ...DEFAULTED_FIELDS.filter(field => document[field])].map(
      field => [field, document[field]],
    ),
  ),
  grossTotal: toDecimalString(document.grossTotal),
  rows: buildOutline(document.positions).map(normalizeRow),
});

export const matchesSignedContent = (document, signedContent) => {
  const { grossTotal, rows } = extractSignedContent(document);
  return (
    Object.entries(signedContent.header).every(
      ([field, value]) => document[field] === value,
    ) &&
    grossTotal === signedContent.grossTotal &&
    isEqual(rows, signedContent.rows)
  );
};
