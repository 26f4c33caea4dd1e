import { formatCount } from '../../utils/text';

export const describePendingChanges = pendingCount =>
  pendingCount === 0
    ? 'You can keep working.'
    : `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`;

/** Returns the icon, tone and words for a sync summary and the error of the last cycle. */
export const describeSyncStatus = (
  { isOnline, pendingCount, rejectedCount },
  error,
) => {
  if (rejectedCount > 0) {
    return {
      icon: 'sync-problem',
      tone: 'danger',
      title: `${formatCount(rejectedCount, 'change needs', 'changes need')} your attention`,
      message: 'Nothing is lost. Choose what to do below.',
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
      title: "Couldn't sync",
      message: `${message} Corbel keeps trying.`,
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
