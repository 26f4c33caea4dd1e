import { ErrorState, OfflineState } from '../common';
import { PageSkeleton } from './PageSkeleton';

/** Replaces the pages while they load, or after `error`. */
export const PreviewFallback = ({ error, ...props }) => {
  if (!error) {
    return <PageSkeleton />;
  }
  return error.isNetworkError ? (
    <OfflineState
      message="The first preview needs a connection. After that it stays on this phone."
      {...props}
    />
  ) : (
    <ErrorState
      title="The preview couldn’t be made"
      message={error.message}
      {...props}
    />
  );
};
