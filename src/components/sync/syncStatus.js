import { useSelector } from 'react-redux';
import { useSyncSummary } from '../../features/sync/syncHooks';
import { selectFeed, selectSyncError } from '../../features/sync/syncSelectors';
import { formatCount } from '../../utils/text';

/** Says why a rejected or stalled mutation was not applied. */
export const describeFailure = ({ rejection }) =>
  rejection
    ? [
        ...new Set([
          rejection.message,
          ...Object.values(rejection.fieldErrors),
        ]),
      ].join(' ')
    : 'The server has trouble with this change. Corbel keeps trying, and sends your other work meanwhile.';

export const describePendingChanges = pendingCount =>
  pendingCount === 0
    ? 'You can keep working.'
    : `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`;

const describeSyncStatus = ({
  isOnline,
  pendingCount,
  failedCount,
  error,
  isDownloading,
}) => {
  if (failedCount > 0) {
    return {
      icon: 'sync-problem',
      tone: 'danger',
      title: `${formatCount(failedCount, 'change needs', 'changes need')} your attention`,
      message: 'Choose what to do below.',
    };
  }
  const message = describePendingChanges(pendingCount);
  if (!isOnline) {
    return { icon: 'cloud-off', tone: 'warning', title: 'Offline', message };
  }
  if (error) {
    return {
      icon: 'sync-problem',
      tone: 'warning',
      title: 'Couldn’t sync',
      message: `${message} Corbel keeps trying.`,
    };
  }
  if (isDownloading) {
    return {
      icon: 'cloud-download',
      tone: 'info',
      title: 'Downloading your data',
      message,
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'info',
      title: 'Sending changes',
      message,
    };
  }
  return {
    icon: 'cloud-done',
    tone: 'success',
    title: 'Up to date',
    message: 'All your changes have been sent.',
  };
};

/** Returns the `icon`, `tone`, `title` and `message` of the current sync status. */
export const useSyncStatus = () =>
  describeSyncStatus({
    ...useSyncSummary(),
    error: useSelector(selectSyncError),
    isDownloading: useSelector(state => !selectFeed(state).isComplete),
  });
