import { ErrorState, ListSkeleton, Notice, OfflineState } from '../common';
import { useFormat } from '../../context/FormatContext';

/** Says when a stored result was fetched, if the server could not be reached. */
export const StaleNotice = ({ data }) => {
  const { formatDateTime } = useFormat();
  return data?.isStale ? (
    <Notice
      tone="neutral"
      icon="history"
      message={`As of ${formatDateTime(data.fetchedAt)}. This updates when you’re connected.`}
    />
  ) : null;
};

/** Shows why `query` has no data: it is loading, or it failed. */
export const QueryFallback = ({ query }) => {
  if (!query.error || query.isFetching) {
    return <ListSkeleton />;
  }
  return query.error.isNetworkError ? (
    <OfflineState
      message="This hasn’t been loaded on this phone yet. Try again when you have signal."
      onRetry={query.refetch}
    />
  ) : (
    <ErrorState message={query.error.message} onRetry={query.refetch} />
  );
};
