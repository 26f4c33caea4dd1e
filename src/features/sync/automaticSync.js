import { addListener } from '@reduxjs/toolkit';
import { calculateRetryDelayMs } from '../../services/api/backoff';
import { openRevisionSocket } from '../../services/socket/revisionSocket';
import { api, REVISION_TAG } from '../../store/api';
import { selectToken } from '../auth/authSelectors';
import { expireSession } from '../auth/authThunks';
import {
  selectFeed,
  selectIsConnected,
  selectSyncError,
} from './syncSelectors';
import {
  connectivityChanged,
  syncFailed,
  syncRequested,
  syncSucceeded,
} from './syncSlice';
import { synchronize } from './syncThunks';

// Edits in quick succession become one request.
const PUSH_DELAY_MS = 150;

/** Mirrors the device's connectivity in the state. Returns a function that stops it. */
export const watchConnectivity =
  () =>
  (dispatch, getState, { device, syncRunner }) =>
    device.connectivity.subscribe(isConnected => {
      if (isConnected === selectIsConnected(getState())) {
        return;
      }
      dispatch(connectivityChanged(isConnected));
      if (isConnected) {
        dispatch(api.util.invalidateTags([REVISION_TAG]));
      } else {
        // A request on the lost connection would delay the next cycle until its timeout.
        syncRunner.cancel();
      }
    });

/**
 * Synchronizes now, after each edit, when the socket announces a revision, and
 * with backoff after a failure. Returns a function that stops it.
 */
export const startAutomaticSync =
  () =>
  (dispatch, getState, { config, createWebSocket }) => {
    let timer;
    let failureCount = 0;

    const scheduleSync = delayMs => {
      clearTimeout(timer);
      timer = setTimeout(() => dispatch(synchronize()), delayMs);
    };
    const subscribeToAction = (actionCreator, effect) =>
      dispatch(addListener({ actionCreator, effect }));

    const stopFunctions = [
      () => clearTimeout(timer),
      subscribeToAction(syncRequested, () => scheduleSync(PUSH_DELAY_MS)),
      subscribeToAction(syncSucceeded, () => {
        failureCount = 0;
      }),
      subscribeToAction(syncFailed, () => {
        failureCount += 1;
        scheduleSync(calculateRetryDelayMs(failureCount));
      }),
      openRevisionSocket({
        apiUrl: config.apiUrl,
        token: selectToken(getState()),
        createWebSocket,
        onRevision: revision => {
          if (
            String(revision) !== selectFeed(getState()).cursor ||
            selectSyncError(getState())
          ) {
            dispatch(synchronize());
          }
        },
        onSessionInvalid: () => dispatch(expireSession()),
      }),
    ];

    dispatch(synchronize());
    return () => stopFunctions.forEach(stop => stop());
  };
