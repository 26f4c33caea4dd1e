import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/cards';
import {
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../components/common';
import { useSyncStatus } from '../../../components/sync/syncStatus';
import { useInitialSyncProgress } from '../../../features/sync/syncHooks';
import { selectStorageError } from '../../../features/sync/syncSelectors';

export const SyncStatusCard = () => {
  const status = useSyncStatus();
  const progress = useInitialSyncProgress();
  const storageError = useSelector(selectStorageError);

  return (
    <Card>
      <Stack>
        <Row>
          <IconTile icon={status.icon} tone={status.tone} />
          <Stack gap={0} style={styles.texts}>
            <Text variant="bodyStrong">{status.title}</Text>
            <Text variant="caption" color="textSecondary">
              {status.message}
            </Text>
          </Stack>
        </Row>
        {progress !== null && (
          <Stack gap="xs">
            <ProgressBar progress={progress} label="Download" />
            <Text variant="caption" color="textSecondary">
              {`${Math.floor(progress * 100)}% of your data is on this phone.`}
            </Text>
          </Stack>
        )}
        {storageError && (
          <Notice tone="danger" message={storageError.message} />
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
