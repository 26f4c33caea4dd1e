import { splitIntoBatches } from '../../services/storage/jsonDatabase';
import { nameIndexes } from '../../store/nameIndexes';
import { INDEX_BATCH_SIZE } from '../../utils/nameIndex';
import { yieldToEventLoop } from '../../utils/scheduling';
import {
  searchProducts,
  selectActiveProducts,
} from '../catalog/catalogSelectors';
import { getDocumentText } from '../documents/documentList';
import { selectRecords } from '../records/recordsSelectors';
import { loadCollection } from '../records/recordsThunks';
import { searchSites, selectSortedSites } from '../sites/sitesSelectors';

/** Loads the searchable collections and indexes their new records, in steps that are too short to delay a tap. */
export const preloadSearch = signal => async (dispatch, getState) => {
  for (const entityType of ['contact', 'site', 'document', 'product']) {
    await dispatch(loadCollection(entityType));
    await nameIndexes[entityType]?.prepareRecords(
      selectRecords(getState(), entityType),
    );
    if (signal.aborted) {
      return;
    }
  }

  const documents = selectRecords(getState(), 'document');
  for (const batch of splitIntoBatches(documents, INDEX_BATCH_SIZE)) {
    await yieldToEventLoop();
    batch.forEach(getDocumentText);
  }
  await yieldToEventLoop();
  searchSites.indexItems(selectSortedSites(getState()));
  await yieldToEventLoop();
  const products = selectActiveProducts(getState());
  await yieldToEventLoop();
  searchProducts.indexItems(products);
};
