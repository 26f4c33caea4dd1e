import { yieldToEventLoop } from '../../utils/scheduling';
import {
  selectActiveProducts,
  sortedProducts,
} from '../catalog/catalogSelectors';
import { sortedContacts } from '../contacts/contactsSelectors';
import { selectDocumentSearch } from '../documents/documentList';
import {
  selectSortedDocuments,
  sortedDocuments,
} from '../documents/documentsSelectors';
import { loadCollection } from '../records/recordsThunks';
import { searchSites, selectSortedSites } from '../sites/sitesSelectors';

/** Loads the searchable collections and indexes their new records, in steps that are too short to delay a tap. */
export const preloadSearch = signal => async (dispatch, getState) => {
  const steps = [
    () => dispatch(loadCollection('document')),
    () => dispatch(sortedDocuments.prepareRecords()),
    () => dispatch(loadCollection('contact')),
    () => dispatch(sortedContacts.prepareRecords()),
    () => dispatch(loadCollection('site')),
    () => searchSites.prepareItems(selectSortedSites(getState())),
    () =>
      selectDocumentSearch(getState()).prepareItems(
        selectSortedDocuments(getState()),
      ),
    () => dispatch(loadCollection('product')),
    () => dispatch(sortedProducts.prepareRecords()),
    () => selectActiveProducts(getState()),
  ];
  for (const runStep of steps) {
    if (signal.aborted) {
      return;
    }
    await runStep();
    await yieldToEventLoop();
  }
};
