import { TimeEntryPickerSheet } from '../../../components/time/TimeEntryPickerSheet';
import { getDateRange } from '../../../features/time/timeBilling';

const extendServicePeriod = (document, entries) => {
  const dates = [
    document.serviceStartDate,
    document.serviceEndDate,
    ...getDateRange(entries),
  ]
    .filter(Boolean)
    .sort();
  return { serviceStartDate: dates[0], serviceEndDate: dates.at(-1) };
};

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
