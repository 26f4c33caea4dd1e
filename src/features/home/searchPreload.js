import { yieldToEventLoop } from '../../utils/scheduling';
import { prepareProductLists } from '../catalog/catalogPreload';
import { sortedProducts } from '../catalog/catalogSelectors';
import { sortedContacts } from '../contacts/contactsSelectors';
import { selectDocumentSearch } from '../documents/documentList';
import {
  selectSortedDocuments,
  sortedDocuments,
} from '../documents/documentsSelectors';
import { loadCollection } from '../records/recordsThunks';
import { sortedSites } from '../sites/sitesSelectors';

/** The text of a document includes the names of its contact and site. */
const prepareDocumentSearch = () => (_dispatch, getState) =>
  selectDocumentSearch(getState()).prepareItems(
    selectSortedDocuments(getState()),
  );

/** Loads the searchable collections and indexes their new records, in steps that are too short to delay a tap. */
export const preloadSearch = signal => async dispatch => {
  const thunks = [
    loadCollection('contact'),
    sortedContacts.prepareRecords(),
    loadCollection('site'),
    sortedSites.prepareRecords(),
    loadCollection('document'),
    sortedDocuments.prepareRecords(),
    prepareDocumentSearch(),
    loadCollection('product'),
    sortedProducts.prepareRecords(),
    prepareProductLists(),
  ];
  for (const thunk of thunks) {
    if (signal.aborted) {
      return;
    }
    await dispatch(thunk);
    await yieldToEventLoop();
  }
};
