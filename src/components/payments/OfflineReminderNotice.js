import { useIsOnline } from '../../features/sync/syncHooks';
import { Notice } from '../common';

export const OfflineReminderNotice = () =>
  useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-off"
      message="You’re offline. Reminders are numbered, and any e-mails sent, once you’re back online."
    />
  );
