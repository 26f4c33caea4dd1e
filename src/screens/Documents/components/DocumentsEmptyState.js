import { EmptyState, NoMatchesState } from '../../../components/common';

export const DocumentsEmptyState = ({
  query,
  isFiltered,
  isArchive,
  onClear,
  onCreate,
  onShowCurrent,
}) => {
  if (isFiltered) {
    return <NoMatchesState query={query} onClear={onClear} />;
  }
  if (isArchive) {
    return (
      <EmptyState
        illustration="documents"
        title="The archive is empty"
        message="Archive a finished document from its menu to keep your list short."
        actionLabel="Show current documents"
        onAction={onShowCurrent}
      />
    );
  }
  return (
    <EmptyState
      illustration="documents"
      title="No documents yet"
      message="Write an offer or an invoice, with or without signal."
      actionLabel="New document"
      actionIcon="add"
      onAction={onCreate}
    />
  );
};
