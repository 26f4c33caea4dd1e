import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/cards';
import { IconButton, Stack, Text } from '../../../components/common';
import { FailureActions } from '../../../components/sync/FailureActions';
import { describeFailure } from '../../../components/sync/syncStatus';
import { useDiscardMutation } from '../../../components/sync/useDiscardMutation';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { selectMutationLabel } from '../../../features/outbox/mutationLabels';
import {
  canDiscard,
  isContentConfirmation,
  isEditOfDeletedRecord,
  isSave,
} from '../../../features/outbox/mutations';
import { joinDetails } from '../../../utils/text';
import { useRecordLink } from '../useRecordLink';

const canFixByEditing = mutation =>
  Boolean(mutation.rejection) &&
  !mutation.rejection.conflicts &&
  !isEditOfDeletedRecord(mutation) &&
  (isSave(mutation) || isContentConfirmation(mutation));

const MutationRow = ({ mutation, ...rowProps }) => {
  const { formatDateTime, formatMoney } = useFormat();
  const title = useSelector(state => selectMutationLabel(state, mutation));
  const { isNew, payload, queuedAt } = mutation;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        isSave(mutation) && (isNew ? 'New' : 'Edited'),
        payload?.amount && formatMoney(payload.amount),
        formatDateTime(queuedAt),
      ])}
      {...rowProps}
    />
  );
};

export const PendingMutationRow = ({ mutation }) => {
  const { icon, openRecord } = useRecordLink(mutation);
  const discardMutation = useDiscardMutation();
  // Without its upload, a record would refer to an image that doesn't exist.
  const isDiscardable = canDiscard(mutation) && mutation.kind !== 'upload';
  return (
    <MutationRow
      mutation={mutation}
      icon={icon}
      trailing={
        isDiscardable && (
          <IconButton
            icon="delete-outline"
            label="Discard this change"
            color="textSecondary"
            onPress={() => discardMutation(mutation)}
          />
        )
      }
      onPress={openRecord}
    />
  );
};

export const FailedMutationRow = ({ mutation }) => {
  const { icon, openRecord } = useRecordLink(mutation);
  const isRejected = mutation.rejection && mutation.kind !== 'notice';
  return (
    <View>
      <MutationRow
        mutation={mutation}
        icon={icon}
        tone={isRejected ? 'danger' : 'warning'}
        onPress={openRecord}
      />
      <Stack gap="sm" style={styles.details}>
        <Text>{describeFailure(mutation)}</Text>
        <FailureActions
          mutation={mutation}
          onEdit={canFixByEditing(mutation) ? openRecord : undefined}
        />
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
