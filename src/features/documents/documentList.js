import { createSelector } from '@reduxjs/toolkit';
import { getPeriodEnd, getPeriodStart } from '../../utils/dates';
import { memoizeByObject } from '../../utils/memoize';
import { createTextFilter, memoizeSearchText } from '../../utils/search';
import { filterList } from '../../utils/segmentedList';
import { getNormalizedName } from '../../utils/sorting';
import { isArchived } from '../records/archiveRules';
import { selectRecords } from '../records/recordsSelectors';
import {
  selectOpenItems,
  selectOpenOffers,
  selectOverdueInvoices,
  selectSortedDocuments,
} from './documentsSelectors';
import { getDisplayStatus, STATUS_BADGES } from './documentStatus';
import { DOCUMENT_TYPES, getDocumentTitle } from './documentTypes';

// Status filters behind the counts on Home. Their lists match those counts, so
// an archived unpaid invoice appears outside the archive too.
const COMPUTED_STATUSES = {
  unpaid: { label: 'Unpaid', selectMatches: selectOpenItems },
  overdue: { label: 'Overdue', selectMatches: selectOverdueInvoices },
  openOffer: { label: 'Open offers', selectMatches: selectOpenOffers },
};

export const STATUS_FILTER_OPTIONS = Object.entries({
  ...COMPUTED_STATUSES,
  ...STATUS_BADGES,
})
  .filter(([value]) => value !== 'archived')
  .map(([value, { label }]) => ({ value, label }));

/** The types that the user can create, and any other that a document has. */
export const selectTypeFilterOptions = createSelector(
  [state => selectRecords(state, 'document')],
  documents => {
    const usedTypes = new Set(documents.map(({ type }) => type));
    return Object.entries(DOCUMENT_TYPES)
      .filter(([type, { isCreatable }]) => isCreatable || usedTypes.has(type))
      .map(([value, { label, icon }]) => ({ value, label, icon }));
  },
);

/** `(state, {type, status, contactId, isArchive, today})`; newest first. */
export const selectFilteredDocuments = createSelector(
  [
    selectSortedDocuments,
    (state, { status, today }) =>
      COMPUTED_STATUSES[status]?.selectMatches(state, today),
    (_state, filter) => filter,
  ],
  (
    documents,
    computedMatches,
    { type, status, contactId, isArchive, today },
  ) => {
    const computedSet = new Set(computedMatches);
    const matchesStatus = document =>
      computedMatches
        ? computedSet.has(document) && (!isArchive || isArchived(document))
        : isArchived(document) === isArchive &&
          (!status || getDisplayStatus(document, today) === status);
    return filterList(
      documents,
      document =>
        (!type || document.type === type) &&
        (!contactId || document.contactId === contactId) &&
        matchesStatus(document),
    );
  },
);

const getDocumentText = memoizeSearchText(document => [
  getDocumentTitle(document),
  document.subject,
]);

const indexNormalizedNames = memoizeByObject(records => {
  const namesById = new Map();
  records.forEach(record =>
    namesById.set(record.id, getNormalizedName(record)),
  );
  return namesById;
});

/** Returns `(documents, query) => documents`, matching type, number, subject, contact and site. */
export const selectDocumentSearch = createSelector(
  [
    state => selectRecords(state, 'contact'),
    state => selectRecords(state, 'site'),
  ],
  (contacts, sites) =>
    createTextFilter(document =>
      [
        getDocumentText(document),
        indexNormalizedNames(contacts).get(document.contactId),
        indexNormalizedNames(sites).get(document.siteId),
      ].join(' '),
    ),
);

/** Splits date-sorted `documents` into the current week and calendar months. */
export const groupDocumentsByDate = (documents, { today, formatMonth }) => {
  const weekStart = getPeriodStart(today, 'isoWeek');
  const weekEnd = getPeriodEnd(today, 'isoWeek');
  const sections = [];
  let currentDate;
  let currentPeriod;
  let currentItems;

  const advanceToDate = date => {
    const isThisWeek = date >= weekStart && date <= weekEnd;
    const period = isThisWeek ? weekStart : date.slice(0, 'YYYY-MM'.length);
    currentDate = date;
    if (period !== currentPeriod) {
      currentPeriod = period;
      currentItems = [];
      sections.push({
        key: date,
        title: isThisWeek ? 'This week' : formatMonth(date),
        items: currentItems,
      });
    }
  };

  for (const document of documents) {
    if (document.date !== currentDate) {
      advanceToDate(document.date);
    }
    currentItems.push(document);
  }
  return sections;
};
