import { createAction, createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from '../auth/authSlice';
import { ENTITY_TYPES } from '../records/entities';

/** The outbox has new work. */
export const syncRequested = createAction('sync/requested');

export const INITIAL_FEED = {
  cursor: null,
  /** The types that were stored up to the cursor. The feed's other types were skipped. */
  entityTypes: ENTITY_TYPES,
  /** Whether the first sync has reached the end of the feed. */
  isComplete: false,
  receivedCount: 0,
  remainingCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    feed: INITIAL_FEED,
    isConnected: true,
    isSyncing: false,
    error: null,
    storageError: null,
  },
  reducers: {
    connectivityChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state) {
      state.isSyncing = false;
      state.error = null;
    },
    syncFailed(state, { payload: error }) {
      state.isSyncing = false;
      state.error = error;
      if (error.code === 'storage_failed') {
        state.storageError = error;
      }
    },
    feedAdvanced(state, { payload: feed }) {
      state.feed = feed;
    },
    /** Reports a storage failure that has no caller to show it. */
    storageFailed(state, { payload: error }) {
      state.storageError = error;
    },
    storageErrorDismissed(state) {
      state.storageError = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionOpened, (state, { payload: { feed } }) => {
      // An app update that adds an entity type reads the feed from its start.
      if (
        feed &&
        ENTITY_TYPES.every(entityType => feed.entityTypes.includes(entityType))
      ) {
        state.feed = feed;
      }
    });
  },
});

export const {
  connectivityChanged,
  feedAdvanced,
  storageErrorDismissed,
  storageFailed,
  syncFailed,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
