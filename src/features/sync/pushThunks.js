import { isRejection } from '../../services/api/errors';
import { runWithWriteLock } from '../../store/accountThunks';
import { commands } from '../../store/commands';
import { buildUploadBody } from '../media/mediaFiles';
import { getEffects } from '../outbox/mutationEffects';
import {
  isContentConfirmation,
  isSave,
  isSent,
  isStalled,
  rejectMutation,
  resetMutation,
} from '../outbox/mutations';
import { completeMutation } from '../outbox/outboxCompletion';
import { replaceMutation } from '../outbox/outboxEditing';
import { findNextMutation } from '../outbox/outboxOrdering';
import { selectOutbox } from '../outbox/outboxSelectors';
import { lockAndUpdateOutbox, updateOutbox } from '../outbox/outboxThunks';
import { prepareRequest } from '../outbox/requestPreparation';
import { loadChildVersions } from '../records/childRecords';
import {
  loadConfirmedRecord,
  storeConfirmedRecords,
} from '../records/confirmedRecordThunks';
import { pullChanges } from './pullThunks';
import { selectFeed, selectHasAcknowledgedCommand } from './syncSelectors';

// Long enough for a photo or a large document on a weak connection.
const PUSH_TIMEOUT_MS = 120_000;
const OUTDATED_RECORD_CODES = ['stale_version', 'document_locked', 'not_found'];

const loadTargetRecord =
  ({ kind, entityType, recordId }) =>
  async dispatch =>
    kind === 'upload'
      ? undefined
      : dispatch(loadConfirmedRecord(entityType, recordId));

const prepareMutation = mutation => async (dispatch, getState) => {
  const record = await dispatch(loadTargetRecord(mutation));
  const sentVersions = { [mutation.recordId]: record?.version ?? 0 };
  for (const { entityType, id } of getEffects(mutation)) {
    sentVersions[id] ??=
      (await dispatch(loadConfirmedRecord(entityType, id)))?.version ?? 0;
  }
  const target = { record, cursor: selectFeed(getState()).cursor };
  if (mutation.kind === 'delete') {
    target.childVersions = await dispatch(
      loadChildVersions(mutation.entityType, mutation.recordId),
    );
  }
  await dispatch(
    updateOutbox(outbox =>
      prepareRequest(outbox, { ...mutation, sentVersions }, target),
    ),
  );
};

/** Resolves to the next mutation to send, with its request stored, or undefined. */
const prepareNextMutation = skippedIds => async (dispatch, getState) => {
  let mutation = findNextMutation(selectOutbox(getState()), skippedIds);
  while (mutation && !isSent(mutation)) {
    await dispatch(prepareMutation(mutation));
    mutation = findNextMutation(selectOutbox(getState()), skippedIds);
  }
  return mutation;
};

/** The record is stored before the outbox: after a crash in between, the request is repeated. */
const storeSuccess = (mutation, responseBody) => async dispatch => {
  const { kind, entityType, recordId: id } = mutation;
  const savedRecord = isSave(mutation) ? responseBody : undefined;
  if (kind === 'delete') {
    await dispatch(storeConfirmedRecords([{ entityType, id, record: null }]));
  } else if (savedRecord) {
    const record = await dispatch(loadTargetRecord(mutation));
    // A pull between two attempts can have brought a later version or the deletion.
    const isNewer = record
      ? savedRecord.version > record.version
      : record === undefined || mutation.isRestoring;
    if (isNewer) {
      await dispatch(
        storeConfirmedRecords([{ entityType, id, record: savedRecord }]),
      );
    }
  }
  await dispatch(
    updateOutbox(outbox => completeMutation(outbox, mutation, savedRecord)),
  );
};

/** Pulls, and reports whether the mutation can be prepared again on newer data. */
const refreshOutdatedRecord =
  (mutation, error, signal) => async (dispatch, getState) => {
    // Repeating another command on a newer version could, say, issue a second reminder.
    const isCheckedBeforeSend =
      mutation.kind !== 'command' ||
      isContentConfirmation(mutation) ||
      commands[mutation.name].findRejection;
    if (!isCheckedBeforeSend || !OUTDATED_RECORD_CODES.includes(error.code)) {
      return false;
    }
    await dispatch(pullChanges(signal));
    const record = await dispatch(loadTargetRecord(mutation));
    const seenCursor = mutation.request.params?.seenCursor;
    return (
      (record?.version ?? 0) !== mutation.sentVersions[mutation.recordId] ||
      (seenCursor !== undefined && seenCursor !== selectFeed(getState()).cursor)
    );
  };

const handleRejection = (mutation, error, signal) => async dispatch => {
  const { code, message, fieldErrors } = error;
  const canPrepareAgain = await dispatch(
    refreshOutdatedRecord(mutation, error, signal),
  );
  const nextMutation = canPrepareAgain
    ? resetMutation(mutation)
    : rejectMutation(mutation, { code, message, fieldErrors });
  await dispatch(
    lockAndUpdateOutbox(outbox => replaceMutation(outbox, nextMutation)),
  );
};

const sendMutation =
  (mutation, signal) =>
  async (dispatch, _getState, { apiClient, device }) => {
    try {
      const data =
        mutation.kind === 'upload'
          ? await buildUploadBody(device, mutation)
          : mutation.request.data;
      const response = await apiClient.request({
        ...mutation.request,
        data,
        timeout: PUSH_TIMEOUT_MS,
        signal,
      });
      await dispatch(
        runWithWriteLock(() => dispatch(storeSuccess(mutation, response.data))),
      );
    } catch (error) {
      if (!isRejection(error) && error.code !== 'file_missing') {
        throw error;
      }
      await dispatch(handleRejection(mutation, error, signal));
    }
  };

/**
 * Counts a 5xx against the mutation, and resolves to whether it is stalled. The
 * pull throws first if the whole server is failing.
 */
const recordServerFailure = (mutation, signal) => async dispatch => {
  await dispatch(pullChanges(signal));
  if (isStalled(mutation)) {
    return true;
  }
  const failed = {
    ...mutation,
    failureCount: (mutation.failureCount ?? 0) + 1,
  };
  await dispatch(
    lockAndUpdateOutbox(outbox => replaceMutation(outbox, failed)),
  );
  return isStalled(failed);
};

/**
 * Sends every unblocked mutation in order, and throws at the first failure that a
 * retry can fix. A stalled mutation is skipped instead, and its error is the result.
 */
export const pushOutbox = signal => async (dispatch, getState) => {
  const skippedIds = [];
  let stallError = null;
  for (;;) {
    // A command changes versions that the next request needs.
    if (selectHasAcknowledgedCommand(getState())) {
      await dispatch(pullChanges(signal));
    }
    const mutation = await dispatch(
      runWithWriteLock(() => dispatch(prepareNextMutation(skippedIds))),
    );
    if (!mutation) {
      return stallError;
    }
    try {
      await dispatch(sendMutation(mutation, signal));
    } catch (error) {
      const canSkip =
        error.status >= 500 &&
        (await dispatch(recordServerFailure(mutation, signal)));
      if (!canSkip) {
        throw error;
      }
      skippedIds.push(mutation.id);
      stallError = error;
    }
  }
};
