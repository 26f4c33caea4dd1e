import { createSelector } from '@reduxjs/toolkit';
import { createNameIndex } from '../../utils/nameIndex';
import { createSearchFilter } from '../../utils/search';
import { selectOpenItems } from '../documents/documentsSelectors';
import { selectRecords } from '../records/recordsSelectors';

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

export const contactIndex = createNameIndex(searchContacts);

const selectSortedContacts = createSelector(
  [state => selectRecords(state, 'contact')],
  contactIndex.sortRecords,
);

export const selectActiveContacts = createSelector(
  [selectSortedContacts],
  contacts => contacts.filter(contact => !contact.archivedAt),
);

export const selectArchivedContacts = createSelector(
  [selectSortedContacts],
  contacts => contacts.filter(contact => contact.archivedAt),
);

export const selectContactOpenItems = createSelector(
  [state => selectOpenItems(state), (_state, contactId) => contactId],
  (openItems, contactId) =>
    openItems.filter(document => document.contactId === contactId),
);
