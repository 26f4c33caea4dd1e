import { yieldToEventLoop } from './scheduling';
import { mergeByName } from './sorting';

export const INDEX_BATCH_SIZE = 1000;

/** Skips the common start and end, so that one edit puts one item into a Set, not the whole list. */
const diffLists = (previousItems, items) => {
  const commonLength = Math.min(previousItems.length, items.length);
  let startCount = 0;
  while (
    startCount < commonLength &&
    previousItems[startCount] === items[startCount]
  ) {
    startCount++;
  }
  let previousEndIndex = previousItems.length;
  let endIndex = items.length;
  while (
    previousEndIndex > startCount &&
    endIndex > startCount &&
    previousItems[previousEndIndex - 1] === items[endIndex - 1]
  ) {
    previousEndIndex--;
    endIndex--;
  }

  const removedItems = new Set(
    previousItems.slice(startCount, previousEndIndex),
  );
  const addedItems = items
    .slice(startCount, endIndex)
    .filter(item => removedItems.size === 0 || !removedItems.delete(item));
  return { removedItems, addedItems };
};

/**
 * Keeps one large collection of immutable records in the order of `sortByName`.
 * Each call takes the whole collection and sorts only the records that changed.
 *
 * @param {{indexItems: (records: object[]) => void}} searchFilter
 */
export const createNameIndex = searchFilter => {
  let knownRecords = [];
  let sortedRecords = [];
  let pendingRecords = [];

  const setRecords = records => {
    const { removedItems, addedItems } = diffLists(knownRecords, records);
    if (removedItems.size > 0) {
      const isRetained = record => !removedItems.has(record);
      sortedRecords = sortedRecords.filter(isRetained);
      pendingRecords = pendingRecords.filter(isRetained);
    }
    pendingRecords = pendingRecords.concat(addedItems);
    knownRecords = records;
  };

  return {
    sortRecords(records) {
      setRecords(records);
      sortedRecords = mergeByName(sortedRecords, pendingRecords.splice(0));
      return sortedRecords;
    },

    /** Does the work of `sortRecords` and of the first search in batches, so that no tap has to. */
    async prepareRecords(records) {
      setRecords(records);
      while (pendingRecords.length > INDEX_BATCH_SIZE) {
        await yieldToEventLoop();
        const batch = pendingRecords.splice(0, INDEX_BATCH_SIZE);
        sortedRecords = mergeByName(sortedRecords, batch);
        searchFilter.indexItems(batch);
      }
    },
  };
};
