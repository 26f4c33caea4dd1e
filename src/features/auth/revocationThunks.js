import { buildAuthorization } from '../../services/api/apiClient';
import { storageFailed } from '../sync/syncSlice';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Resolves to whether the token is invalid now. */
const revokeToken = (apiClient, token) =>
  apiClient
    .post('/auth/sign-out', undefined, {
      headers: { Authorization: buildAuthorization(token) },
      timeout: SIGN_OUT_TIMEOUT_MS,
    })
    .then(
      () => true,
      error => error.status === 401,
    );

/** Revokes the sessions that were signed out on this device. A token stays stored until the server confirms. */
export const revokeSignedOutSessions =
  () =>
  async (dispatch, _getState, { apiClient, storage, runExclusive }) => {
    try {
      for (const token of await storage.readSignedOutTokens()) {
        if (await revokeToken(apiClient, token)) {
          await runExclusive(() => storage.removeSignedOutToken(token));
        }
      }
    } catch (error) {
      dispatch(storageFailed(error));
    }
  };

/** Repeats pending revocations whenever there is connectivity. Returns a function that stops it. */
export const watchPendingRevocations =
  () =>
  (dispatch, _getState, { device }) =>
    device.connectivity.subscribe(isConnected => {
      if (isConnected) {
        dispatch(revokeSignedOutSessions());
      }
    });
