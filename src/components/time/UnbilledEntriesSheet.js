import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import {
  BILLING_BADGES,
  getBillingStatus,
} from '../../features/time/timeBilling';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import { selectDocumentsByEntryId } from '../../features/time/timeSelectors';
import { Button, EmptyState, ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { getTimeEntryRowProps } from './TimeEntryRow';

/**
 * Picks among `entries`, starting with those of `siteId` that are on no document.
 * `onContinue` and the optional `onMarkNonBillable` receive the selection, oldest first.
 */
export const UnbilledEntriesSheet = ({
  entries,
  siteId,
  onContinue,
  onMarkNonBillable,
  ...sheetProps
}) => {
  const { formatDate } = useFormat();
  const isLoading = useIsCollectionLoading('timeEntry');
  const documentsByEntryId = useSelector(selectDocumentsByEntryId);
  const [chosenIds, setChosenIds] = useState(null);

  const selectedIds =
    chosenIds ??
    entries
      .filter(
        entry => entry.siteId === siteId && !documentsByEntryId.has(entry.id),
      )
      .map(({ id }) => id);
  const selectedIdSet = new Set(selectedIds);
  const selection = entries.filter(({ id }) => selectedIdSet.has(id)).reverse();
  const hasSelection = selection.length > 0;

  const getRowProps = entry => {
    const document = documentsByEntryId.get(entry.id);
    return {
      ...getTimeEntryRowProps(entry),
      badge: document && BILLING_BADGES[getBillingStatus(entry, document)],
    };
  };

  return (
    <PickerSheet
      multiple
      searchable={false}
      title="Choose the hours"
      options={entries}
      value={selectedIds}
      getValue={entry => entry.id}
      getLabel={entry => formatDate(entry.date)}
      getRowProps={getRowProps}
      actions={
        entries.length > 0 && (
          <Button
            title={hasSelection ? 'Clear' : 'Select all'}
            variant="text"
            size="small"
            onPress={() =>
              setChosenIds(hasSelection ? [] : entries.map(({ id }) => id))
            }
          />
        )
      }
      empty={
        isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            compact
            illustration="time"
            title="No hours to bill"
            message="Time that you record for this job appears here until it is invoiced."
          />
        )
      }
      footer={
        hasSelection && (
          <>
            <Button
              title={`Continue with ${formatHours(sumMinutes(selection))}`}
              onPress={() => onContinue(selection)}
            />
            {onMarkNonBillable && (
              <Button
                title="Mark as not billable"
                variant="text"
                onPress={() => onMarkNonBillable(selection)}
              />
            )}
          </>
        )
      }
      onChange={setChosenIds}
      {...sheetProps}
    />
  );
};
