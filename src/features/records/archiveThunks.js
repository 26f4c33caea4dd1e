import { enqueueCommand } from './recordsThunks';

/** `name` is the entity type's command, such as `archiveContact`. */
export const archiveRecord = (name, recordId) =>
  enqueueCommand({
    name,
    recordId,
    payload: { archivedAt: new Date().toISOString() },
  });

export const restoreRecord = (name, recordId) =>
  enqueueCommand({ name, recordId, payload: { archivedAt: null } });
