import { combineReducers } from '@reduxjs/toolkit';
import {
  authReducer,
  sessionClosed,
  sessionOpened,
} from '../features/auth/authSlice';
import { outboxReducer } from '../features/outbox/outboxSlice';
import { clipboardReducer } from '../features/positions/clipboardSlice';
import { recordsReducer } from '../features/records/recordsSlice';
import { syncReducer } from '../features/sync/syncSlice';
import { timerReducer } from '../features/time/timerSlice';
import { api } from './api';

const combinedReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  auth: authReducer,
  clipboard: clipboardReducer,
  outbox: outboxReducer,
  records: recordsReducer,
  sync: syncReducer,
  timer: timerReducer,
});

/** Resets every slice between sessions, so no data passes to another account. */
export const rootReducer = (state, action) => {
  const isSessionBoundary =
    sessionOpened.match(action) || sessionClosed.match(action);
  // RTK Query also has state in its middleware, and is reset with resetApiState.
  const retainedState = isSessionBoundary
    ? { [api.reducerPath]: state[api.reducerPath] }
    : state;
  return combinedReducer(retainedState, action);
};
