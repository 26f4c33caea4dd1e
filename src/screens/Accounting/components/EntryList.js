import { useMemo, useState } from 'react';
import { CardList } from '../../../components/cards';
import { Button, EmptyState, Notice, Stack } from '../../../components/common';
import { useListJournalEntriesInfiniteQuery } from '../../../features/accounting/accountingApi';
import { EntrySheet } from './EntrySheet';
import { JournalEntryRow } from './JournalEntryRow';
import {
  QueryFallback,
  StaleNotice,
} from '../../../components/sync/QueryStates';

const NO_ENTRIES = (
  <EmptyState
    illustration="ledger"
    title="No entries"
    message="Invoices, payments and bills appear here as soon as they’re booked."
  />
);

const keepEntries = entries => entries;

const NextPageButton = ({ query }) => (
  <Stack>
    {query.isFetchNextPageError && (
      <Notice tone="warning" message={query.error.message} />
    )}
    <Button
      title="Show earlier entries"
      variant="text"
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  </Stack>
);

/**
 * The journal entries that match `filter`, newest first. `transformEntries`
 * prepares them for `EntryRow`, and must keep its identity between renders.
 */
export const EntryList = ({
  filter,
  header,
  empty = NO_ENTRIES,
  transformEntries = keepEntries,
  EntryRow = JournalEntryRow,
}) => {
  const query = useListJournalEntriesInfiniteQuery(filter);
  const [selectedEntry, setSelectedEntry] = useState(null);
  const pages = query.currentData?.pages;
  const entries = useMemo(
    () => transformEntries(pages?.flatMap(page => page.result.items) ?? []),
    [pages, transformEntries],
  );
  const hasNextPage = Boolean(pages) && query.hasNextPage;

  const loadNextPage = () => {
    if (hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  };

  return (
    <>
      <CardList
        items={entries}
        renderItem={entry => (
          <EntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />
        )}
        header={
          (header || pages?.[0].isStale) && (
            <>
              {header}
              <StaleNotice data={pages?.[0]} />
            </>
          )
        }
        empty={pages ? empty : <QueryFallback query={query} />}
        footer={hasNextPage && <NextPageButton query={query} />}
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
      />
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
};
