import { useDispatch, useSelector } from 'react-redux';
import {
  useInitialSyncProgress,
  useSyncSummary,
} from '../../features/sync/syncHooks';
import { selectStorageError } from '../../features/sync/syncSelectors';
import { storageErrorDismissed } from '../../features/sync/syncSlice';
import { Banner, ProgressBar } from '../common';
import { describePendingChanges } from './syncStatus';

/** Shows a storage failure, else that the phone is offline, else the progress of the first sync. */
export const OfflineBanner = () => {
  const dispatch = useDispatch();
  const { isOnline, pendingCount } = useSyncSummary();
  const storageError = useSelector(selectStorageError);
  const progress = useInitialSyncProgress();

  if (storageError) {
    return (
      <Banner
        tone="danger"
        message={storageError.message}
        actionLabel="Dismiss"
        onAction={() => dispatch(storageErrorDismissed())}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off"
        message={`Offline. ${describePendingChanges(pendingCount)}`}
      />
    );
  }
  if (progress !== null) {
    return (
      <Banner
        tone="info"
        icon="cloud-download"
        message="Downloading your data. You can already work."
      >
        <ProgressBar progress={progress} label="Download" />
      </Banner>
    );
  }
  return null;
};
