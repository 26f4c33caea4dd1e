import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { selectToken } from '../features/auth/authSelectors';
import { expireSession } from '../features/auth/authThunks';
import { createSyncRunner } from '../features/sync/syncRunner';
import { createApiClient } from '../services/api/apiClient';
import { createAppStorage } from '../services/storage/appStorage';
import { createTaskQueue } from '../services/storage/taskQueue';
import { memoizeByObject } from '../utils/memoize';
import { api } from './api';
import { rootReducer } from './rootReducer';

/**
 * Creates a store that shares no state with other stores and imports nothing
 * from React Native. It is idle until `restoreSession` is dispatched.
 */
export const createAppStore = ({
  device,
  config,
  httpAdapter,
  createWebSocket = url => new WebSocket(url),
}) => {
  const extraArgument = {
    device,
    config,
    createWebSocket,
    apiClient: createApiClient({
      apiUrl: config.apiUrl,
      adapter: httpAdapter,
      getToken: () => selectToken(store.getState()),
      onSessionInvalid: () => store.dispatch(expireSession()),
    }),
    storage: createAppStorage(device.storage),
    runExclusive: createTaskQueue(),
    syncRunner: createSyncRunner(),
    getSharedTasks: memoizeByObject(() => new Map()),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which a backgrounded app never gets.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
};
