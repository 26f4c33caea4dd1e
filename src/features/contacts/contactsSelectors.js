import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../utils/memoize';
import { createSearchFilter } from '../../utils/search';
import { filterList } from '../../utils/segmentedList';
import { selectOpenItems } from '../documents/documentsSelectors';
import { isActive, isArchived } from '../records/archiveRules';
import { createSortedCollection } from '../records/sortedCollection';

const listPersonFields = ({ name, email, phone }) => [
  name,
  email,
  phone,
  phone?.replace(/\D/g, ''),
];

export const searchContacts = createSearchFilter(contact => [
  ...[contact, ...contact.persons].flatMap(listPersonFields),
  ...contact.addresses.flatMap(({ street, zip, city }) => [street, zip, city]),
  ...Object.values(contact.attributes),
]);

export const sortedContacts = createSortedCollection('contact', {
  searchFilter: searchContacts,
});

export const selectActiveContacts = state =>
  filterList(sortedContacts.selectRecords(state), isActive);

export const selectArchivedContacts = state =>
  filterList(sortedContacts.selectRecords(state), isArchived);

/** @returns {Map<string, string>} The name of each contact by its ID. */
export const indexContactNames = memoizeByObject(
  contacts => new Map(contacts.map(({ id, name }) => [id, name])),
);

export const selectContactOpenItems = createSelector(
  [state => selectOpenItems(state), (_state, contactId) => contactId],
  (openItems, contactId) =>
    openItems.filter(document => document.contactId === contactId),
);
