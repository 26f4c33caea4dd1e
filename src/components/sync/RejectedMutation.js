import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../constants/spacing';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { selectMutationLabel } from '../../features/outbox/mutationLabels';
import {
  discardMutation,
  resolveConflict,
  retryMutation,
} from '../../features/outbox/outboxThunks';
import { Button, Notice, Row } from '../common';
import { ConflictValues } from './ConflictValues';

const describeRejection = ({ message, fieldErrors }) =>
  [...new Set([message, ...Object.values(fieldErrors)])].join(' ');

const ChoiceButton = props => (
  <Button size="small" variant="outline" {...props} />
);

/** Says why a mutation was not applied, and offers the ways to continue. */
export const RejectedMutation = ({ mutation }) => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const { showToast } = useToast();
  const label = useSelector(state => selectMutationLabel(state, mutation));
  const { id: mutationId, kind, isNew, rejection } = mutation;

  const dispatchOrReport = thunk =>
    dispatch(thunk).catch(error =>
      showToast(error.message, { tone: 'danger' }),
    );

  const confirmDiscard = async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Discard this change?',
      message: isNew
        ? 'It exists only on this phone, and will be deleted.'
        : 'Everything else stays as it is.',
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatchOrReport(discardMutation(mutationId));
    }
  };

  const chooseVersion = choice => {
    const choices = Object.fromEntries(
      rejection.conflicts.map(({ field }) => [field, choice]),
    );
    dispatchOrReport(resolveConflict({ mutationId, choices }));
  };

  if (kind === 'notice') {
    return (
      <Notice
        tone="warning"
        title={label}
        message={rejection.message}
        actionLabel="Dismiss"
        onAction={() => dispatchOrReport(discardMutation(mutationId))}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={`Not synced: ${label}`}
      message={describeRejection(rejection)}
    >
      <ConflictValues conflicts={rejection.conflicts ?? []} />
      {rejection.conflicts ? (
        <Row gap="sm" wrap style={styles.choices}>
          <ChoiceButton
            title="Keep mine"
            onPress={() => chooseVersion('local')}
          />
          <ChoiceButton
            title="Use the other"
            onPress={() => chooseVersion('server')}
          />
        </Row>
      ) : (
        <Row gap="sm" wrap style={styles.choices}>
          <ChoiceButton
            title="Try again"
            onPress={() => dispatchOrReport(retryMutation(mutationId))}
          />
          <ChoiceButton
            title="Discard"
            variant="dangerText"
            onPress={confirmDiscard}
          />
        </Row>
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  choices: { paddingTop: spacing.xs },
});
