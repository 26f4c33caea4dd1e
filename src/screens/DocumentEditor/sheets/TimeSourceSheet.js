import { TimeEntryPickerSheet } from '../../../components/time/TimeEntryPickerSheet';
import { extendServicePeriod } from '../../../features/time/timeBilling';

export const TimeSourceSheet = ({
  editor: { document, savePositions },
  parentId,
  onClose,
}) => {
  const addItems = (items, entries) =>
    savePositions(
      items.map(item => ({ ...item, parentId })),
      extendServicePeriod(document, entries),
    );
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
