import { createSelector } from '@reduxjs/toolkit';
import {
  searchProducts,
  selectActiveProducts,
} from '../catalog/catalogSelectors';
import {
  searchContacts,
  selectActiveContacts,
  selectArchivedContacts,
} from '../contacts/contactsSelectors';
import { selectDocumentSearch } from '../documents/documentList';
import { selectSortedDocuments } from '../documents/documentsSelectors';
import { searchSites, selectSortedSites } from '../sites/sitesSelectors';

/** Returns `query => matches` by entity type. Each type matches the fields that its own list searches. */
export const selectGlobalSearch = createSelector(
  [
    selectActiveContacts,
    selectArchivedContacts,
    selectSortedSites,
    selectSortedDocuments,
    selectDocumentSearch,
    selectActiveProducts,
  ],
  (
    activeContacts,
    archivedContacts,
    sites,
    documents,
    searchDocuments,
    products,
  ) =>
    query => ({
      contact: searchContacts(activeContacts.concat(archivedContacts), query),
      site: searchSites(sites, query),
      document: searchDocuments(documents, query),
      product: searchProducts(products, query),
    }),
);
