import { createApi } from '@reduxjs/toolkit/query/react';
import { selectCompanyId } from '../features/auth/authSelectors';
import { storageFailed } from '../features/sync/syncSlice';
import { isRejection, toAppError } from '../services/api/errors';
import { getAccountStorage, runWithWriteLock } from './accountThunks';

/** A query that provides this tag refetches when the company's data changes. */
export const REVISION_TAG = 'Revision';

/** Stores each result under `storageKey`, and returns the last one if the server is unavailable. */
const fetchWithStoredFallback =
  (fetchResult, storageKey) => async (dispatch, getState) => {
    const companyId = selectCompanyId(getState());
    const storage = dispatch(getAccountStorage());
    try {
      const queryResult = {
        result: await fetchResult(),
        fetchedAt: new Date().toISOString(),
      };
      if (companyId === selectCompanyId(getState())) {
        await dispatch(
          runWithWriteLock(() =>
            storage.writeQueryResult(storageKey, queryResult),
          ),
        ).catch(error => dispatch(storageFailed(error)));
      }
      return { ...queryResult, isStale: false };
    } catch (error) {
      const queryResult = isRejection(error)
        ? undefined
        : await storage.readQueryResult(storageKey);
      if (!queryResult) {
        throw error;
      }
      return { ...queryResult, isStale: true };
    }
  };

/** An endpoint's `query` returns an axios request, with an optional `storageKey`. */
const executeQuery = async (
  { storageKey, ...request },
  { dispatch, extra, signal },
) => {
  const fetchResult = async () =>
    (await extra.apiClient.request({ ...request, signal })).data;
  try {
    const data = storageKey
      ? await dispatch(fetchWithStoredFallback(fetchResult, storageKey))
      : await fetchResult();
    return { data };
  } catch (error) {
    return { error: toAppError(error) };
  }
};

/** Features add their endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: executeQuery,
  tagTypes: [REVISION_TAG],
  endpoints: () => ({}),
});
