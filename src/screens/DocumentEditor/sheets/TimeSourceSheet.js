import { TimeEntryPickerSheet } from '../../../components/time/TimeEntryPickerSheet';

export const TimeSourceSheet = ({
  editor: { document, savePositions },
  parentId,
  onClose,
}) => {
  const addItems = items =>
    savePositions(items.map(item => ({ ...item, parentId })));
  return (
    <TimeEntryPickerSheet
      visible
      siteId={document.siteId}
      contactId={document.contactId}
      excludedIds={document.timeEntryIds}
      onAdd={addItems}
      onClose={onClose}
    />
  );
};
