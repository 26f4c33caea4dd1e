import { api, REVISION_TAG } from '../../store/api';
import { buildQueryString } from '../../utils/queryString';

const JOURNAL_PAGE_SIZE = 50;

const accountingApi = api.injectEndpoints({
  endpoints: builder => ({
    /** `name` is the last segment of the report's path, such as 'balance-sheet'. */
    getLedgerReport: builder.query({
      query: ({ name, ...params }) => ({
        url: `/reports/${name}`,
        params,
        storageKey: `report/${name}?${buildQueryString(params)}`,
      }),
      providesTags: [REVISION_TAG],
    }),
    /** Only the first page of a list without a search is stored for offline use. */
    listJournalEntries: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: lastPage => lastPage.result.nextCursor,
      },
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/journal-entries',
        params: { ...filter, cursor, limit: JOURNAL_PAGE_SIZE },
        storageKey:
          cursor || filter.search
            ? undefined
            : `journal?${buildQueryString(filter)}`,
      }),
      transformResponse: page => (page.result ? page : { result: page }),
      providesTags: [REVISION_TAG],
    }),
  }),
});

export const { useGetLedgerReportQuery, useListJournalEntriesInfiniteQuery } =
  accountingApi;
