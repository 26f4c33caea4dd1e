import { Card } from '../../../components/cards';
import { ProgressBar, Stack, Text } from '../../../components/common';
import { useInitialSyncProgress } from '../../../features/sync/syncHooks';

export const InitialSyncProgress = () => {
  const progress = useInitialSyncProgress();
  if (progress === null) {
    return null;
  }
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="bodyStrong">
          Downloading your data · {Math.floor(progress * 100)}%
        </Text>
        <ProgressBar label="Download progress" progress={progress} />
        <Text variant="caption" color="textSecondary">
          You can start working. Lists and figures fill in as it arrives.
        </Text>
      </Stack>
    </Card>
  );
};
