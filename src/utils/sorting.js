import { memoizeByObject } from './memoize';
import { normalizeSearchText } from './search';

const KEY_SEPARATOR = '\0';

const getSortKey = memoizeByObject(record => normalizeSearchText(record.name));

/**
 * Sorts immutable records by `name`, ignoring letter case and accents. It sorts strings that
 * end in the record's index, since on Hermes a comparator or Intl.Collator costs a call per pair.
 */
export const sortByName = records =>
  records
    .map((record, index) => [getSortKey(record), index].join(KEY_SEPARATOR))
    .sort()
    .map(key => records[key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1)]);

/** Caches the sort keys of `records` ahead of the first sort. */
export const indexSortKeys = records => records.forEach(getSortKey);

const MAX_INSERTION_COUNT = 2000;

const findInsertionIndex = (sortedRecords, record) => {
  const key = getSortKey(record);
  let [lowIndex, highIndex] = [0, sortedRecords.length];
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getSortKey(sortedRecords[middleIndex]) > key) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
};

/** Returns a `sortByName` for one large collection, which inserts changed records into its previous result. */
export const createIncrementalNameSort = () => {
  let sortedRecords = [];
  return records => {
    const addedRecords = new Set(records);
    sortedRecords = sortedRecords.filter(record => addedRecords.delete(record));
    if (addedRecords.size > MAX_INSERTION_COUNT) {
      sortedRecords = sortByName(records);
    } else {
      addedRecords.forEach(record =>
        sortedRecords.splice(
          findInsertionIndex(sortedRecords, record),
          0,
          record,
        ),
      );
    }
    return sortedRecords;
  };
};
