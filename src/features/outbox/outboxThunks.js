import { AppError } from '../../services/api/errors';
import { getAccountStorage, runWithWriteLock } from '../../store/accountThunks';
import { loadChildVersions } from '../records/childRecords';
import { loadConfirmedRecord } from '../records/confirmedRecordThunks';
import { syncRequested } from '../sync/syncSlice';
import { applyConflictChoices } from './conflicts';
import { canDiscard, isEditOfDeletedRecord, resetMutation } from './mutations';
import { withdrawMutation } from './outboxCompletion';
import { replaceMutation } from './outboxEditing';
import { selectOutbox } from './outboxSelectors';
import { outboxStored } from './outboxSlice';
import { restoreEditedRecord } from './recordCopies';

/** Stores `transform(outbox)`, then shows it. The caller holds the write lock. */
export const updateOutbox = transform => async (dispatch, getState) => {
  const previousOutbox = selectOutbox(getState());
  const outbox = transform(previousOutbox);
  if (outbox !== previousOutbox) {
    await dispatch(getAccountStorage()).writeOutbox(outbox, previousOutbox);
    dispatch(outboxStored(outbox));
  }
};

export const lockAndUpdateOutbox = transform => dispatch =>
  dispatch(runWithWriteLock(() => dispatch(updateOutbox(transform))));

/** Dispatches `buildThunk(mutation)` under the write lock, if the mutation is still in the outbox. */
const changeMutation =
  (mutationId, buildThunk) => async (dispatch, getState) => {
    await dispatch(
      runWithWriteLock(async () => {
        const mutation = selectOutbox(getState()).find(
          ({ id }) => id === mutationId,
        );
        if (mutation) {
          await dispatch(buildThunk(mutation));
        }
      }),
    );
    dispatch(syncRequested());
  };

export const discardMutation = mutationId =>
  changeMutation(mutationId, mutation => {
    if (!canDiscard(mutation)) {
      throw new AppError({
        code: 'mutation_sent',
        message: "This change is already on its way and can't be discarded.",
      });
    }
    return updateOutbox(outbox => withdrawMutation(outbox, mutation));
  });

/**
 * Sends a rejected mutation again. This confirms the current record after
 * `review_required` and its children after `children_changed`, and restores an
 * edited record after `not_found`.
 */
export const retryMutation = mutationId =>
  changeMutation(mutationId, mutation => async dispatch => {
    if (!mutation.rejection || mutation.kind === 'notice') {
      return;
    }
    if (isEditOfDeletedRecord(mutation)) {
      await dispatch(
        updateOutbox(outbox => restoreEditedRecord(outbox, mutation)),
      );
      return;
    }
    const retry = resetMutation(mutation);
    if (mutation.rejection.code === 'review_required') {
      const record = await dispatch(
        loadConfirmedRecord(mutation.entityType, mutation.recordId),
      );
      retry.baseVersion = record?.version ?? 0;
    }
    if (mutation.rejection.code === 'children_changed') {
      retry.childVersions = await dispatch(
        loadChildVersions(mutation.entityType, mutation.recordId),
      );
    }
    await dispatch(updateOutbox(outbox => replaceMutation(outbox, retry)));
  });

/** `choices` maps the key of each of `rejection.conflicts` to 'local' or 'server'. */
export const resolveConflict = ({ mutationId, choices }) =>
  changeMutation(mutationId, mutation =>
    updateOutbox(outbox =>
      mutation.rejection?.conflicts
        ? replaceMutation(outbox, applyConflictChoices(mutation, choices))
        : outbox,
    ),
  );
