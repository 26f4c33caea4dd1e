import { deriveChanges } from './balance';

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
    buildRequest: ({ record }) =>
      buildActionRequest(record, 'finalize', { version: record.version }),
    getEffects: ({ recordId }) =>
      buildEffects(recordId, document => ({
        isNumberPending: !document.finalizedAt,
      })),
    needsReview: ({ record }) => !record.finalizedAt,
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
