import { buildRecordUrl, ENTITIES } from './entities';

const ACTION_LABELS = { archive: 'Archive', restore: 'Restore' };

/**
 * The payload is `{archivedAt}`, shown until the server confirms the command.
 *
 * @param {'archive' | 'restore'} action
 */
export const defineArchiveCommand = (entityType, action) => ({
  entityType,
  describe: () =>
    `${ACTION_LABELS[action]} ${ENTITIES[entityType].label.toLowerCase()}`,
  buildRequest: ({ record }) => ({
    method: 'post',
    url: `${buildRecordUrl(entityType, record.id)}/${action}`,
  }),
  getEffects: ({ recordId, payload }) => [
    {
      entityType,
      id: recordId,
      update: () => ({ archivedAt: payload.archivedAt }),
    },
  ],
});
