import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectRejectedMutations } from '../../features/outbox/outboxSelectors';
import { useSyncSummary } from '../../features/sync/syncHooks';
import { selectSyncError } from '../../features/sync/syncSelectors';
import { synchronize } from '../../features/sync/syncThunks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, IconButton, IconTile, Row, Stack, Text } from '../common';
import { Sheet } from '../modals';
import { RejectedMutation } from './RejectedMutation';
import { describeSyncStatus } from './syncStatus';

/** The cloud icon of a top bar. It opens a sheet with the status and every rejected change. */
export const SyncStatusButton = () => {
  const dispatch = useDispatch();
  const sheet = useDisclosure();
  const summary = useSyncSummary();
  const error = useSelector(selectSyncError);
  const rejectedMutations = useSelector(selectRejectedMutations);
  const status = describeSyncStatus(summary, error);

  return (
    <>
      <IconButton
        icon={status.icon}
        label={`Sync: ${status.title}`}
        color={summary.rejectedCount > 0 ? 'accent' : undefined}
        onPress={sheet.open}
      />
      <Sheet
        visible={sheet.visible}
        title="Sync"
        footer={
          <Button
            title="Sync now"
            icon="sync"
            loading={summary.isSyncing}
            onPress={() => dispatch(synchronize())}
          />
        }
        onClose={sheet.close}
      >
        <Row>
          <IconTile icon={status.icon} tone={status.tone} />
          <Stack gap={0} style={styles.status}>
            <Text variant="bodyStrong">{status.title}</Text>
            <Text variant="caption" color="textSecondary">
              {status.message}
            </Text>
          </Stack>
        </Row>
        {rejectedMutations.map(mutation => (
          <RejectedMutation key={mutation.id} mutation={mutation} />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  status: { flex: 1 },
});
