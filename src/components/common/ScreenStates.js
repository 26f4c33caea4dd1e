import { useDevice } from '../../context/DeviceContext';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const PERMISSION_TEXTS = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow Corbel to use the camera to take photos.',
  },
  photos: {
    title: 'Photo access is off',
    message: 'Allow Corbel to see your photos to add pictures.',
  },
  location: {
    title: 'Location access is off',
    message: 'Allow Corbel to use your location to pin a site where you stand.',
  },
};

export const NoMatchesState = ({ query, onClear, ...props }) => (
  <EmptyState
    illustration="search"
    title="No matches"
    message={
      query
        ? `Nothing matches “${query.trim()}”. Check the spelling or try fewer words.`
        : 'Nothing matches these filters.'
    }
    actionLabel="Show all"
    actionVariant="outline"
    onAction={onClear}
    {...props}
  />
);

export const ErrorState = ({
  title = 'That didn’t work',
  message = 'Something went wrong. Please try again.',
  onRetry,
  ...props
}) => (
  <EmptyState
    illustration="error"
    title={title}
    message={message}
    actionLabel="Retry"
    actionIcon="refresh"
    onAction={onRetry}
    {...props}
  />
);

export const OfflineState = ({
  message = 'This needs a connection. Try again when you have signal.',
  ...props
}) => (
  <ErrorState
    illustration="offline"
    title="You’re offline"
    message={message}
    {...props}
  />
);

/** Explains a denied `permission` and links to the system settings. `compact` replaces a single field. */
export const PermissionState = ({
  permission,
  message = PERMISSION_TEXTS[permission].message,
  compact = false,
}) => {
  const device = useDevice();
  const contentProps = {
    title: PERMISSION_TEXTS[permission].title,
    message,
    actionLabel: 'Open settings',
    onAction: () => device.permissions.openSettings(),
  };
  return compact ? (
    <Notice tone="warning" icon="lock" {...contentProps} />
  ) : (
    <EmptyState illustration="permission" {...contentProps} />
  );
};
