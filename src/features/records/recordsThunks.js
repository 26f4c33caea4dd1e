import { AppError } from '../../services/api/errors';
import { runWithWriteLock } from '../../store/accountThunks';
import { commands } from '../../store/commands';
import {
  buildCommand,
  buildDelete,
  buildSave,
  needsFinalDocument,
} from '../outbox/mutations';
import { addMutation } from '../outbox/outboxEditing';
import { selectRecordMutations } from '../outbox/outboxSelectors';
import { updateOutbox } from '../outbox/outboxThunks';
import { syncRequested } from '../sync/syncSlice';
import { loadChildVersions } from './childRecords';
import { loadConfirmedRecord } from './confirmedRecordThunks';
import { attachPositions } from './entities';
import { selectDocumentPositions, selectRecord } from './recordsSelectors';

export {
  discardMutation,
  resolveConflict,
  retryMutation,
} from '../outbox/outboxThunks';
export { loadCollection, loadDocumentPositions } from './confirmedRecordThunks';

/** Enqueues `buildMutation(record, confirmedRecord)`; `record` is what the user sees, with its positions. */
const enqueueForRecord =
  (entityType, id, buildMutation) => async (dispatch, getState) => {
    await dispatch(
      runWithWriteLock(async () => {
        const confirmedRecord = await dispatch(
          loadConfirmedRecord(entityType, id),
        );
        const record = attachPositions(
          entityType,
          selectRecord(getState(), entityType, id),
          selectDocumentPositions(getState(), id),
        );
        await dispatch(
          updateOutbox(outbox =>
            addMutation(outbox, buildMutation(record, confirmedRecord)),
          ),
        );
      }),
    );
    dispatch(syncRequested());
  };

/**
 * Creates the record or patches its top-level fields. Resolves once the edit is
 * stored. The ID of a deleted record cannot be used again.
 */
export const saveRecord = ({ entityType, id, changes }) =>
  enqueueForRecord(entityType, id, (record, confirmedRecord) => {
    if (!record && confirmedRecord !== undefined) {
      throw new AppError({
        code: 'not_found',
        message: "This was deleted, so your changes can't be saved.",
      });
    }
    return buildSave({ entityType, recordId: id, record, changes });
  });

export const deleteRecord =
  ({ entityType, id }) =>
  async (dispatch, getState) => {
    if (selectRecordMutations(getState(), id).some(needsFinalDocument)) {
      throw new AppError({
        code: 'payment_pending',
        message:
          'A payment is waiting for this draft. Finalize the draft, or discard the payment under Sync first.',
      });
    }
    const childVersions = await dispatch(loadChildVersions(entityType, id));
    await dispatch(
      enqueueForRecord(entityType, id, record =>
        buildDelete({ entityType, recordId: id, record, childVersions }),
      ),
    );
  };

/** Queues a command that store/commands.js lists. Resolves once it is stored. */
export const enqueueCommand = ({ name, recordId, payload = {} }) => {
  const { entityType } = commands[name];
  return enqueueForRecord(entityType, recordId, record =>
    buildCommand({ entityType, recordId, record, name, payload }),
  );
};
