import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../../components/cards';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { selectSessionEmail } from '../../../features/auth/authSelectors';
import { signOut } from '../../../features/auth/authThunks';
import { useSyncSummary } from '../../../features/sync/syncHooks';
import { formatCount } from '../../../utils/text';

const buildConfirmation = mutationCount =>
  mutationCount === 0
    ? { title: 'Sign out?', message: 'Your data is removed from this phone. It comes back when you sign in again.', confirmLabel: 'Sign out' }
    : {
        title: `${formatCount(mutationCount, 'change')} not sent yet`,
        message: 'Signing out now deletes that work for good. Stay signed in until it has been sent.',
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      };

export const SignOutRow = () => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const email = useSelector(selectSessionEmail);
  const { pendingCount, rejectedCount } = useSyncSummary();

  const confirmSignOut = async () => {
    if (await confirm(buildConfirmation(pendingCount + rejectedCount))) {
      await dispatch(signOut()).catch(error => showToast(error.message, { tone: 'danger' }));
    }
  };

  return <ListRow icon="logout" tone="danger" title="Sign out" subtitle={email} onPress={confirmSignOut} />;
};
