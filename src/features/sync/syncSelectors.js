import { createSelector } from '@reduxjs/toolkit';
import { isStalled } from '../outbox/mutations';
import { selectFailedMutations, selectOutbox } from '../outbox/outboxSelectors';

export const selectFeed = state => state.sync.feed;

export const selectIsConnected = state => state.sync.isConnected;

/** Why the last cycle failed, or null. */
export const selectSyncError = state => state.sync.error;

/** A storage failure of a background read or write, or null. */
export const selectStorageError = state => state.sync.storageError;

/** False without connectivity, and while the server does not answer. */
export const selectIsOnline = state =>
  selectIsConnected(state) && !selectSyncError(state)?.isNetworkError;

export const selectHasAcknowledgedCommand = state =>
  selectOutbox(state).some(({ isAcknowledged }) => isAcknowledged);

export const selectHasStalledMutation = state =>
  selectOutbox(state).some(isStalled);

export const selectSyncSummary = createSelector(
  [
    selectIsOnline,
    state => state.sync.isSyncing,
    state => selectOutbox(state).length,
    state => selectFailedMutations(state).length,
  ],
  (isOnline, isSyncing, mutationCount, failedCount) => ({
    isOnline,
    isSyncing,
    pendingCount: mutationCount - failedCount,
    failedCount,
  }),
);

/** The downloaded share from 0 to 1 while a first sync has pages left, otherwise null. */
export const selectInitialSyncProgress = state => {
  const { isComplete, receivedCount, remainingCount } = selectFeed(state);
  return isComplete || remainingCount === 0
    ? null
    : receivedCount / (receivedCount + remainingCount);
};
