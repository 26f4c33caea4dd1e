import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signOut } from './authThunks';
import { useSyncSummary } from '../sync/syncHooks';
import { getTimerStatus } from '../time/timer';
import { loadTimer } from '../time/timerThunks';
import { formatCount } from '../../utils/text';

const ACTIVE_TIMER_CONFIRMATION = {
  title: 'Your timer isn’t stopped',
  message:
    'Signing out now discards its time. Stop it on Home to keep the hours.',
  confirmLabel: 'Continue anyway',
  cancelLabel: 'Stay signed in',
  destructive: true,
};

const buildConfirmation = mutationCount =>
  mutationCount === 0
    ? {
        title: 'Sign out?',
        message:
          'Your data is removed from this phone. It comes back when you sign in again.',
        confirmLabel: 'Sign out',
      }
    : {
        title: `${formatCount(mutationCount, 'change')} not sent yet`,
        message:
          'Signing out now deletes that work for good. Stay signed in until it has been sent.',
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      };

/** Returns a function that signs out after a confirmation, which warns of an active timer and of pending and rejected mutations. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { pendingCount, failedCount } = useSyncSummary();

  return useAsyncAction(async () => {
    const isTimerActive =
      getTimerStatus(await dispatch(loadTimer())) !== 'idle';
    if (isTimerActive && !(await confirm(ACTIVE_TIMER_CONFIRMATION))) {
      return;
    }
    if (await confirm(buildConfirmation(pendingCount + failedCount))) {
      await dispatch(signOut());
    }
  });
};
