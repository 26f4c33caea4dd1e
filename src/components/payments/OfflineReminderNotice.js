import { useIsOnline } from '../../features/sync/syncHooks';
import { Notice } from '../common';

export const OfflineReminderNotice = () =>
  useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-off"
      message="You’re offline. Reminders get their number and go out when you’re back online."
    />
  );
