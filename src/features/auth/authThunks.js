import { buildAuthorization } from '../../services/api/apiClient';
import { toAppError } from '../../services/api/errors';
import { throwWriteError } from '../../services/storage/storageErrors';
import { api } from '../../store/api';
import { ENTITY_TYPES } from '../records/entities';
import { storageFailed } from '../sync/syncSlice';
import { selectCompanyId, selectSession, selectToken } from './authSelectors';
import {
  sessionClosed,
  sessionExpired,
  sessionOpened,
  sessionRestoreFailed,
} from './authSlice';
import { revokeSignedOutSessions } from './revocationThunks';

const SIGN_IN_TIMEOUT_MS = 15_000;

const openSession =
  session =>
  async (dispatch, _getState, { storage }) => {
    const accountStorage = storage.openAccount(session.companyId);
    const [outbox, feed, [company]] = await Promise.all([
      accountStorage.readOutbox(),
      accountStorage.readFeed(),
      accountStorage.readRecords('company', [session.companyId]),
    ]);
    dispatch(api.util.resetApiState());
    dispatch(sessionOpened({ session, outbox, feed, company }));
  };

/** Opens the stored session without the network. The outcome is the auth status. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { storage, runExclusive }) => {
    try {
      const session = await storage.readSession();
      if (session?.token) {
        await storage.openAccount(session.companyId).ensureFormatVersion();
        await runExclusive(() => dispatch(openSession(session)));
      } else {
        dispatch(session ? sessionExpired(session) : sessionClosed());
      }
    } catch (error) {
      dispatch(sessionRestoreFailed(toAppError(error)));
    }
  };

export const requestSignInCode =
  email =>
  async (_dispatch, _getState, { apiClient }) => {
    await apiClient.post(
      '/auth/request',
      { email },
      { timeout: SIGN_IN_TIMEOUT_MS },
    );
  };

/** Signs in. The company is stored first, so a session never lacks it. */
export const verifySignInCode =
  ({ email, code }) =>
  async (
    dispatch,
    _getState,
    { apiClient, config, storage, runExclusive, syncRunner },
  ) => {
    const verification = await apiClient.post(
      '/auth/verify',
      { email, code, deviceName: config.deviceName },
      { timeout: SIGN_IN_TIMEOUT_MS },
    );
    const { token, companyId, isNew } = verification.data;
    const { data: company } = await apiClient.get('/company', {
      headers: { Authorization: buildAuthorization(token) },
      timeout: SIGN_IN_TIMEOUT_MS,
    });

    await syncRunner.cancel();
    await runExclusive(async () => {
      const session = { email, companyId, token };
      const accountStorage = storage.openAccount(companyId);
      await accountStorage.ensureFormatVersion();
      await accountStorage.writeRecords('company', [
        { id: companyId, record: company },
      ]);
      await storage.writeSession(session);
      await dispatch(openSession(session));
    });
    return { isNew };
  };

/** Drops the token. The account's records and outbox stay until it signs in again. */
export const expireSession =
  () =>
  async (dispatch, getState, { storage, runExclusive }) => {
    if (!selectToken(getState())) {
      return;
    }
    const session = { ...selectSession(getState()), token: null };
    dispatch(sessionExpired(session));
    await runExclusive(() => storage.writeSession(session)).catch(error =>
      dispatch(storageFailed(error)),
    );
  };

/** Deletes the account's records, outbox and files, and revokes the session. */
export const signOut =
  () =>
  async (dispatch, getState, { device, storage, runExclusive, syncRunner }) => {
    const companyId = selectCompanyId(getState());
    const token = selectToken(getState());

    await syncRunner.cancel();
    await runExclusive(async () => {
      await storage.closeSession(token);
      dispatch(sessionClosed());
      dispatch(api.util.resetApiState());
      await storage.openAccount(companyId).clear(ENTITY_TYPES);
      await device.files.deletePath(companyId).catch(throwWriteError);
    });
    await dispatch(revokeSignedOutSessions());
  };
