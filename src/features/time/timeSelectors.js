import { createSelector } from '@reduxjs/toolkit';
import { groupBy, listSortedGroups } from '../../utils/grouping';
import { filterList } from '../../utils/segmentedList';
import { selectRecords } from '../records/recordsSelectors';
import { getBillingStatus, isUnbilled } from './timeBilling';
import { matchesFilter } from './timeList';

const selectTimeEntries = state => selectRecords(state, 'timeEntry');
const selectArgument = (_state, argument) => argument;

const compareStartDescending = (left, right) =>
  left.start > right.start ? -1 : Number(left.start < right.start);

const groupByDate = entries => groupBy(entries, entry => entry.date);

const listNewestFirst = entriesByDate =>
  listSortedGroups(entriesByDate)
    .reverse()
    .flatMap(entries => [...entries].sort(compareStartDescending));

export const selectEntriesByDate = createSelector(
  [selectTimeEntries],
  groupByDate,
);

export const selectSortedEntries = createSelector(
  [selectEntriesByDate],
  listNewestFirst,
);

// Filters before it sorts, so that Home never sorts the years of billed entries.
const selectUnclaimedEntries = createSelector([selectTimeEntries], entries =>
  listNewestFirst(
    groupByDate(entries.filter(entry => isUnbilled(getBillingStatus(entry)))),
  ),
);

const canBillTimeEntries = ({ timeEntryIds, type, cancelledAt, archivedAt }) =>
  timeEntryIds.length > 0 &&
  type !== 'creditNote' &&
  !cancelledAt &&
  !archivedAt;

/** Maps a time entry's ID to the newest active document that has a line for it. */
export const selectDocumentsByEntryId = createSelector(
  [state => filterList(selectRecords(state, 'document'), canBillTimeEntries)],
  documents => {
    const documentsByEntryId = new Map();
    for (const document of documents) {
      for (const entryId of document.timeEntryIds) {
        const other = documentsByEntryId.get(entryId);
        if (
          !other ||
          Date.parse(other.createdAt) <= Date.parse(document.createdAt)
        ) {
          documentsByEntryId.set(entryId, document);
        }
      }
    }
    return documentsByEntryId;
  },
);

export const selectBillingStatus = (state, entry) =>
  getBillingStatus(entry, selectDocumentsByEntryId(state).get(entry.id));

/** Entries that are to be billed and are on no finalized invoice; newest first. */
export const selectUnbilledEntries = createSelector(
  [selectUnclaimedEntries, selectDocumentsByEntryId],
  (entries, documentsByEntryId) =>
    entries.filter(entry =>
      isUnbilled(getBillingStatus(entry, documentsByEntryId.get(entry.id))),
    ),
);

/**
 * Sums the unbilled entries by the document that has them, or else by their site.
 *
 * @returns {{id: string, siteId: string | null, document?: object, minutes: number}[]} Largest first.
 */
export const selectUnbilledGroups = createSelector(
  [selectUnbilledEntries, selectDocumentsByEntryId],
  (entries, documentsByEntryId) => {
    const groupsById = {};
    for (const entry of entries) {
      const document = documentsByEntryId.get(entry.id);
      const id = document?.id ?? entry.siteId ?? 'noSite';
      groupsById[id] ??= { id, siteId: entry.siteId, document, minutes: 0 };
      groupsById[id].minutes += entry.minutes;
    }
    return Object.values(groupsById).sort(
      (left, right) => right.minutes - left.minutes,
    );
  },
);

/** `(state, {siteId, worker, billing})`; newest first. */
export const selectFilteredEntries = createSelector(
  [selectSortedEntries, selectDocumentsByEntryId, selectArgument],
  (entries, documentsByEntryId, filter) =>
    entries.filter(entry =>
      matchesFilter(entry, filter, documentsByEntryId.get(entry.id)),
    ),
);

/** `(state, 'worker' | 'activity')`: the field's distinct values, most recently used first. */
export const selectUsedValues = createSelector(
  [selectSortedEntries, selectArgument],
  (entries, field) =>
    [...new Set(entries.map(entry => entry[field]))].filter(Boolean),
);
