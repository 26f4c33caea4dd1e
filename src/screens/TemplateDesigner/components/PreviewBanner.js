import { Banner } from '../../../components/common';

/** Says why the preview is missing or out of date, or else shows its first warning. */
export const PreviewBanner = ({ previewState, onFix }) => {
  const { preview, error, isOutdated, refetch } = previewState;
  if (error?.isNetworkError) {
    return (
      <Banner
        icon="cloud-off"
        message="The preview needs a connection. You can edit and save without one."
        actionLabel="Retry"
        onAction={refetch}
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        title={preview ? 'Preview out of date' : 'The preview couldn’t be made'}
        message={error.message}
        actionLabel="Retry"
        onAction={refetch}
      />
    );
  }
  if (isOutdated) {
    return (
      <Banner
        icon="cloud-off"
        message="Preview out of date. You can edit and save without a connection."
        actionLabel="Retry"
        onAction={refetch}
      />
    );
  }
  const [warning, ...otherWarnings] = preview?.warnings ?? [];
  if (!warning) {
    return null;
  }
  const suffix =
    otherWarnings.length > 0 ? ` (${otherWarnings.length} more)` : '';
  return (
    <Banner
      message={warning.message + suffix}
      actionLabel={warning.blockId && 'Fix'}
      onAction={() => onFix(warning.blockId)}
    />
  );
};
