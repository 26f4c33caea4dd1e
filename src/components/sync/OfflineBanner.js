import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  useInitialSyncProgress,
  useSyncSummary,
} from '../../features/sync/syncHooks';
import {
  selectHasStalledMutation,
  selectStorageError,
} from '../../features/sync/syncSelectors';
import { storageErrorDismissed } from '../../features/sync/syncSlice';
import { Banner, ProgressBar } from '../common';
import { describePendingChanges } from './syncStatus';

/** Shows the first that applies: a storage failure, no connectivity, a stalled mutation, the first sync. */
export const OfflineBanner = () => {
  const dispatch = useDispatch();
  const { isOnline, pendingCount } = useSyncSummary();
  const storageError = useSelector(selectStorageError);
  const progress = useInitialSyncProgress();
  const hasStalledMutation = useSelector(selectHasStalledMutation);
  const navigation = useContext(NavigationContext);
  const linkProps = {
    actionLabel: 'View',
    onAction: () => navigation.navigate('Sync'),
  };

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
        message={`Offline. ${progress === null ? '' : 'Some of your data isn’t downloaded yet. '}${describePendingChanges(pendingCount)}`}
        {...linkProps}
      />
    );
  }
  if (hasStalledMutation) {
    return (
      <Banner
        icon="sync-problem"
        message="A change isn’t reaching the server."
        {...linkProps}
      />
    );
  }
  if (progress !== null) {
    return (
      <Banner
        tone="info"
        icon="cloud-download"
        title={`Downloading your data · ${Math.floor(progress * 100)}%`}
        message="You can already work. Lists fill in as it arrives."
      >
        <ProgressBar progress={progress} label="Download" />
      </Banner>
    );
  }
  return null;
};
