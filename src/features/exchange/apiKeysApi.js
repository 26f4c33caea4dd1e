import { api } from '../../store/api';

const API_KEY_TAG = 'ApiKey';

export const {
  useListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
} = api.enhanceEndpoints({ addTagTypes: [API_KEY_TAG] }).injectEndpoints({
  endpoints: build => ({
    /** @returns {import('../../services/api/schema').ApiKeyList} */
    listApiKeys: build.query({
      query: () => ({ url: '/api-keys' }),
      providesTags: [API_KEY_TAG],
      keepUnusedDataFor: 0,
    }),
    /** @returns {import('../../services/api/schema').CreatedApiKey} */
    createApiKey: build.mutation({
      query: data => ({ url: '/api-keys', method: 'POST', data }),
      invalidatesTags: [API_KEY_TAG],
    }),
    revokeApiKey: build.mutation({
      query: id => ({ url: `/api-keys/${id}`, method: 'DELETE' }),
      invalidatesTags: [API_KEY_TAG],
    }),
  }),
});
