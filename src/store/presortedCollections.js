import { sortedProducts } from '../features/catalog/catalogSelectors';
import { sortedContacts } from '../features/contacts/contactsSelectors';

/** By entity type, the collections that are sorted and made searchable while they load. */
export const presortedCollections = {
  contact: sortedContacts,
  product: sortedProducts,
};
