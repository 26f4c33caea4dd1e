import { sortedProducts } from '../features/catalog/catalogSelectors';
import { sortedContacts } from '../features/contacts/contactsSelectors';

/** By entity type, the collections that count as loaded only when they are sorted and searchable. */
export const presortedCollections = {
  contact: sortedContacts,
  product: sortedProducts,
};
