import { api, REVISION_TAG } from '../../store/api';

const SESSION_TAG = 'Session';

export const { useListSessionsQuery, useRevokeSessionMutation } = api
  .enhanceEndpoints({ addTagTypes: [SESSION_TAG] })
  .injectEndpoints({
    endpoints: build => ({
      listSessions: build.query({
        query: () => ({ url: '/sessions', storageKey: 'sessions' }),
        providesTags: [REVISION_TAG, SESSION_TAG],
      }),
      revokeSession: build.mutation({
        query: sessionId => ({
          method: 'delete',
          url: `/sessions/${sessionId}`,
        }),
        invalidatesTags: [SESSION_TAG],
      }),
    }),
  });
