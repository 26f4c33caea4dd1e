import { toAppError } from '../../services/api/errors';
import { api, REVISION_TAG } from '../../store/api';
import { selectToken } from '../auth/authSelectors';
import { pullChanges } from './pullThunks';
import { pushOutbox } from './pushThunks';
import { selectFeed, selectSyncError } from './syncSelectors';
import { syncFailed, syncStarted, syncSucceeded } from './syncSlice';

const pushAndPull = signal => async dispatch => {
  const stallError = await dispatch(pushOutbox(signal));
  await dispatch(pullChanges(signal));
  // Failing the cycle schedules the next attempt.
  if (stallError) {
    throw stallError;
  }
};

const runSyncCycle = signal => async (dispatch, getState) => {
  if (signal.aborted || !selectToken(getState())) {
    return;
  }
  const previousCursor = selectFeed(getState()).cursor;
  const previousError = selectSyncError(getState());
  dispatch(syncStarted());
  try {
    await dispatch(pushAndPull(signal));
    dispatch(syncSucceeded());
  } catch (error) {
    dispatch(syncFailed(toAppError(error)));
  }
  const hasRecovered = previousError && !selectSyncError(getState());
  if (hasRecovered || selectFeed(getState()).cursor !== previousCursor) {
    dispatch(api.util.invalidateTags([REVISION_TAG]));
  }
};

/** Pushes the outbox and pulls the feed. Never rejects: `selectSyncError` has the outcome. */
export const synchronize =
  () =>
  (dispatch, _getState, { syncRunner }) =>
    syncRunner.run(signal => dispatch(runSyncCycle(signal)));
