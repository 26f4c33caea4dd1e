import { useStore } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { selectDependentCount } from '../../features/outbox/outboxSelectors';
import { discardMutation } from '../../features/outbox/outboxThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/text';

const describeConsequences = ({ isNew }, dependentCount) =>
  [
    isNew
      ? 'It exists only on this phone, and will be deleted.'
      : 'It will be undone on this phone.',
    dependentCount > 0 &&
      `${formatCount(dependentCount, 'later change builds', 'later changes build')} on it and may be lost too.`,
  ]
    .filter(Boolean)
    .join(' ');

/** Returns a function that discards a mutation after a confirmation. A notice needs none. */
export const useDiscardMutation = () => {
  const store = useStore();
  const { confirm } = useDialog();

  return useAsyncAction(async mutation => {
    const isConfirmed =
      mutation.kind === 'notice' ||
      (await confirm({
        title: 'Discard this change?',
        message: describeConsequences(
          mutation,
          selectDependentCount(store.getState(), mutation.id),
        ),
        confirmLabel: 'Discard change',
        destructive: true,
      }));
    if (isConfirmed) {
      await store.dispatch(discardMutation(mutation.id));
    }
  });
};
