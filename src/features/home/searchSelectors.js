import { createSelector } from '@reduxjs/toolkit';
import { joinLists } from '../../utils/segmentedList';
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

/**
 * Returns `query => matches` by entity type. Each type matches the fields that its own list
 * searches. The selector indexes the records, so that a keystroke only compares texts.
 */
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
  ) => {
    const contacts = joinLists([activeContacts, archivedContacts]);
    searchDocuments.indexItems(documents);
    return query => ({
      contact: searchContacts(contacts, query),
      site: searchSites(sites, query),
      document: searchDocuments(documents, query),
      product: searchProducts(products, query),
    });
  },
);
