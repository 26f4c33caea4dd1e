import { buildContact } from '../../features/contacts/contactRules';
import { deriveChanges } from '../../features/documents/balance';
import { calculateDeductionFields } from '../../features/documents/deductions';
import {
  buildDocument,
  calculateSummaryFields,
} from '../../features/documents/documentBuilders';
import { buildItem } from '../../features/positions/positionBuilders';
import { createId } from '../../utils/ids';

export const TIMESTAMP = '2027-01-04T09:00:00.000Z';

const buildMetadata = () => ({
  id: createId(),
  version: 1,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const CUSTOMER = buildContact({
  ...buildMetadata(),
  name: 'Mill Lane Estates',
  email: 'office@mill-lane.example',
  addresses: [{ type: 'billing', street: 'Mill Lane 14', city: 'Northfield' }],
  archivedAt: null,
});

export const buildLine = fields =>
  buildItem({ text: 'Walls', unitPrice: '1000', vatRate: '19', ...fields });

/** A draft as the server returns it; by default an offer over 1,190.00. */
export const buildStoredDraft = fields => {
  const draft = buildDocument({
    ...buildMetadata(),
    type: 'offer',
    date: '2027-01-04',
    contactId: CUSTOMER.id,
    positions: [buildLine()],
    ...fields,
  });
  const totaled = {
    ...draft,
    ...calculateSummaryFields(draft, { defaultVat: ['19'] }),
  };
  return { ...totaled, ...deriveChanges(totaled, {}) };
};

export const buildFinalOffer = fields =>
  buildStoredDraft({ number: 'OFF-0001', finalizedAt: TIMESTAMP, ...fields });

export const buildFinalInvoice = fields =>
  buildFinalOffer({ type: 'invoice', number: 'INV-0001', ...fields });

/** A final document made from `source`, with the deductions that `documents` give it. */
export const buildFollowUp = (source, fields, documents = []) => {
  const document = buildStoredDraft({
    sourceDocId: source.id,
    orderId: source.type === 'order' ? source.id : source.orderId,
    ...fields,
    finalizedAt: TIMESTAMP,
  });
  return {
    ...document,
    ...deriveChanges(document, calculateDeductionFields(document, documents)),
  };
};
