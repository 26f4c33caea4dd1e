import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { sortByName } from '../../utils/sorting';
import { selectSortedDocuments } from '../documents/documentsSelectors';
import { selectRecords } from '../records/recordsSelectors';

/** By name, with archived sites last. */
export const selectSortedSites = createSelector(
  [state => selectRecords(state, 'site')],
  sites =>
    sortByName(sites).sort(
      (first, second) => Boolean(first.archivedAt) - Boolean(second.archivedAt),
    ),
);

const selectActiveSites = createSelector([selectSortedSites], sites =>
  sites.filter(site => !site.archivedAt),
);

export const selectContactSites = createSelector(
  [state => selectSortedSites(state), (_state, contactId) => contactId],
  (sites, contactId) => sites.filter(site => site.contactId === contactId),
);

/** The active sites that suit a contact: its own, then those of no contact. Without a contact, all. */
export const selectSelectableSites = createSelector(
  [state => selectActiveSites(state), (_state, contactId) => contactId],
  (sites, contactId) =>
    contactId
      ? [
          ...sites.filter(site => site.contactId === contactId),
          ...sites.filter(site => !site.contactId),
        ]
      : sites,
);

export const selectSiteDocuments = createSelector(
  [state => selectSortedDocuments(state), (_state, siteId) => siteId],
  (documents, siteId) =>
    documents.filter(document => document.siteId === siteId),
);

export const searchSites = createSearchFilter(({ name, address }) => [
  name,
  address.street,
  address.zip,
  address.city,
]);
