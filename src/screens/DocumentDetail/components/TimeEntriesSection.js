import { ListCard, ListRow } from '../../../components/cards';
import { Button, Notice, SectionHeader } from '../../../components/common';
import { getTimeEntryRowProps } from '../../../components/time/TimeEntryRow';
import { useFormat } from '../../../context/FormatContext';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { formatHours, sumMinutes } from '../../../features/time/timeEntryRules';
import { selectSortedEntries } from '../../../features/time/timeSelectors';
import { useExpandableList } from '../../../hooks/useExpandableList';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';

const COLLAPSED_ROW_COUNT = 20;

export const TimeEntriesSection = ({ document }) => {
  const { formatDate } = useFormat();
  const isLoading = useIsCollectionLoading('timeEntry');
  const entryIds = new Set(document.timeEntryIds);
  const entries = useFocusedSelector(selectSortedEntries)
    .filter(({ id }) => entryIds.has(id))
    .reverse();
  const { visibleItems, moreButtonProps } = useExpandableList(
    entries,
    COLLAPSED_ROW_COUNT,
  );

  if (isLoading || entryIds.size === 0) {
    return null;
  }
  // Billing updates an entry too, without changing its hours.
  const isEditedLater = ({ documentId, updatedAt }) =>
    !documentId && Date.parse(updatedAt) > Date.parse(document.finalizedAt);
  const isOutdated =
    Boolean(document.finalizedAt) &&
    (entries.length < entryIds.size || entries.some(isEditedLater));

  return (
    <>
      <SectionHeader title={`Hours · ${formatHours(sumMinutes(entries))}`} />
      {isOutdated && (
        <Notice
          tone="warning"
          message="Some entries have changed since this report was finalized. The PDF shows them as they were."
        />
      )}
      <ListCard>
        {visibleItems.map(entry => (
          <ListRow
            key={entry.id}
            icon="schedule"
            title={formatDate(entry.date)}
            {...getTimeEntryRowProps(entry)}
          />
        ))}
        {moreButtonProps && <Button {...moreButtonProps} />}
      </ListCard>
    </>
  );
};
