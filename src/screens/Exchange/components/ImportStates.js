import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  ProgressBar,
  Screen,
  TopBar,
} from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { isRejection } from '../../../services/api/errors';

export const ImportFrame = ({ title, file, ...screenProps }) => (
  <Screen
    topBar={<TopBar title={title} subtitle={file?.name} />}
    {...screenProps}
  />
);

export const FileIntro = ({ onPickFile, ...stateProps }) =>
  useIsOnline() ? (
    <EmptyState
      actionLabel="Choose file"
      actionIcon="upload-file"
      onAction={onPickFile}
      {...stateProps}
    />
  ) : (
    <EmptyState
      illustration="offline"
      title="You’re offline"
      message="Importing needs a connection. You can choose a file as soon as you have signal."
    />
  );

/** `progress` is that of the upload. The server's work follows it. */
export const ImportProgress = ({ progress }) => {
  const isUploading = progress < 1;
  return (
    <EmptyState
      title={isUploading ? 'Sending your file' : 'Importing'}
      message="Keep Corbel open until the report appears."
    >
      <View style={styles.indicator}>
        {isUploading ? (
          <ProgressBar label="Upload" progress={progress} />
        ) : (
          <ActivityIndicator color={colors.brand} aria-label="Importing" />
        )}
      </View>
    </EmptyState>
  );
};

export const ImportFailure = ({ error, onRetry, onPickFile }) =>
  isRejection(error) ? (
    <EmptyState
      illustration="error"
      title="This file can’t be imported"
      message={error.message}
      actionLabel="Choose another file"
      onAction={onPickFile}
    />
  ) : (
    <ErrorState message={error.message} onRetry={onRetry} />
  );

const styles = StyleSheet.create({
  indicator: {
    justifyContent: 'center',
    width: '70%',
    height: spacing.xl,
    marginTop: spacing.md,
  },
});
