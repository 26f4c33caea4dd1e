import { deriveChanges, deriveCreditChanges } from './balance';
import { matchesSignedContent } from './signedContent';

const DECISION_LABELS = {
  accept: 'Mark as accepted',
  decline: 'Mark as declined',
  reopen: 'Reopen',
};

const buildActionRequest = (record, action, data) => ({
  method: 'post',
  url: `/documents/${record.id}/${action}`,
  data,
});

const buildEffects = (id, update) => [{ entityType: 'document', id, update }];

export const documentCommands = {
  finalizeDocument: {
    entityType: 'document',
    describe: () => 'Finalize',
    buildRequest: ({ record, payload }) =>
      buildActionRequest(record, 'finalize', {
        expectedGrossTotal: payload.expectedGrossTotal,
        version: record.version,
      }),
    getEffects: ({ recordId, payload: { credit } }) => [
      ...buildEffects(recordId, document =>
        deriveChanges(document, { isNumberPending: !document.finalizedAt }),
      ),
      ...(credit
        ? buildEffects(credit.invoiceId, invoice =>
            deriveCreditChanges(invoice, credit),
          )
        : []),
    ],
    needsReview: ({ record }) => !record.finalizedAt,
  },
  decideOffer: {
    entityType: 'document',
    describe: ({ payload }) => DECISION_LABELS[payload.action],
    buildRequest: ({ record, payload }) =>
      buildActionRequest(record, payload.action),
    getEffects: ({ recordId, payload: { action, decidedAt } }) =>
      buildEffects(recordId, () => ({
        acceptedAt: action === 'accept' ? decidedAt : null,
        declinedAt: action === 'decline' ? decidedAt : null,
      })),
  },
  signDocument: {
    entityType: 'document',
    describe: ({ payload }) => `Signature of ${payload.signature.signerName}`,
    buildRequest: ({ record, payload }) =>
      buildActionRequest(record, 'signatures', payload.signature),
    getEffects: ({ recordId, payload: { signature } }) => [
      {
        entityType: 'signature',
        id: signature.id,
        create: { ...signature, documentId: recordId },
      },
      ...buildEffects(recordId, ({ type, acceptedAt }) => ({
        signedAt: signature.signedAt,
        ...(type === 'offer' && {
          acceptedAt: acceptedAt ?? signature.signedAt,
          declinedAt: null,
        }),
      })),
    ],
    findRejection: ({ record, payload }) =>
      matchesSignedContent(record, payload.signedContent)
        ? null
        : {
            code: 'signed_content_changed',
            message:
              'The document has changed since it was signed. Discard this signature and ask for a new one.',
          },
  },
  archiveDocument: {
    entityType: 'document',
    describe: () => 'Archive',
    buildRequest: ({ record }) => buildActionRequest(record, 'archive'),
    getEffects: ({ recordId, payload }) =>
      buildEffects(recordId, document =>
        deriveChanges(document, { archivedAt: payload.archivedAt }),
      ),
  },
  restoreDocument: {
    entityType: 'document',
    describe: () => 'Restore from the archive',
    buildRequest: ({ record }) => buildActionRequest(record, 'restore'),
    getEffects: ({ recordId }) =>
      buildEffects(recordId, document =>
        deriveChanges(document, { archivedAt: null }),
      ),
  },
};
