import { api, REVISION_TAG } from '../../store/api';

const tendersApi = api.injectEndpoints({
  endpoints: builder => ({
    listBidNotices: builder.query({
      query: documentId => ({ url: `/documents/${documentId}/gaeb/notices` }),
      providesTags: [REVISION_TAG],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListBidNoticesQuery } = tendersApi;
