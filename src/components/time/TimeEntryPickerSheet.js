import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRecords } from '../../features/records/recordsHooks';
import { selectUnbilledEntries } from '../../features/time/timeSelectors';
import { LaborRateSheet } from './LaborRateSheet';
import { UnbilledEntriesSheet } from './UnbilledEntriesSheet';

const OpenTimeEntryPickerSheet = ({
  siteId,
  contactId,
  excludedIds = [],
  onAdd,
  onClose,
}) => {
  const sites = useRecords('site');
  const unbilledEntries = useSelector(selectUnbilledEntries);
  const [selection, setSelection] = useState(null);

  const siteIds = siteId
    ? [siteId]
    : sites.filter(site => site.contactId === contactId).map(({ id }) => id);
  const excludedIdSet = new Set(excludedIds);
  const entries = unbilledEntries.filter(
    entry =>
      (!entry.siteId || siteIds.includes(entry.siteId)) &&
      !excludedIdSet.has(entry.id),
  );

  const addPositions = async positions => {
    await onAdd(positions, selection);
    onClose();
  };

  return (
    <>
      <UnbilledEntriesSheet
        entries={entries}
        siteId={siteIds.length === 1 ? siteIds[0] : undefined}
        onContinue={setSelection}
        onClose={onClose}
      />
      {selection && (
        <LaborRateSheet
          entries={selection}
          contactId={contactId}
          submitLabel="Add hours"
          onSubmit={addPositions}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
};

/**
 * Picks unbilled entries and a rate, then calls `onAdd(positions, entries)`. It lists the entries
 * of `siteId`, or else of the contact's sites, and those that have no site.
 */
export const TimeEntryPickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenTimeEntryPickerSheet {...props} /> : null;
