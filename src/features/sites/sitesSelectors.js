import { createSelector } from '@reduxjs/toolkit';
import { createSearchFilter } from '../../utils/search';
import { filterList } from '../../utils/segmentedList';
import { getNameSortKey } from '../../utils/sorting';
import { selectSortedDocuments } from '../documents/documentsSelectors';
import { isActive, isArchived } from '../records/archiveRules';
import { createSortedCollection } from '../records/sortedCollection';

export const searchSites = createSearchFilter(({ name, address }) => [
  name,
  address.street,
  address.zip,
  address.city,
]);

/** By name, with archived sites last. */
export const sortedSites = createSortedCollection('site', {
  getSortKey: site => `${Number(isArchived(site))} ${getNameSortKey(site)}`,
  searchFilter: searchSites,
});

export const selectSortedSites = sortedSites.selectRecords;

const selectActiveSites = state =>
  filterList(selectSortedSites(state), isActive);

export const selectContactSites = createSelector(
  [selectSortedSites, (_state, contactId) => contactId],
  (sites, contactId) => sites.filter(site => site.contactId === contactId),
);

/** The active sites that suit a contact: its own, then those of no contact. Without a contact, all. */
export const selectSelectableSites = createSelector(
  [selectActiveSites, (_state, contactId) => contactId],
  (sites, contactId) =>
    contactId
      ? [
          ...sites.filter(site => site.contactId === contactId),
          ...sites.filter(site => !site.contactId),
        ]
      : sites,
);

export const selectSiteDocuments = createSelector(
  [selectSortedDocuments, (_state, siteId) => siteId],
  (documents, siteId) =>
    documents.filter(document => document.siteId === siteId),
);
