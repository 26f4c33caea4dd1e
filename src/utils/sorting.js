import { normalizeSearchText } from './search';

const entryByRecord = new WeakMap();

const getSortEntry = record => {
  let entry = entryByRecord.get(record);
  if (!entry) {
    entry = { key: normalizeSearchText(record.name), record };
    entryByRecord.set(record, entry);
  }
  return entry;
};

const compareEntries = (first, second) =>
  first.key < second.key ? -1 : Number(first.key > second.key);

/**
 * Sorts immutable records by `name`, ignoring letter case and accents. It
 * compares cached keys, since Intl.Collator makes a native call per comparison on Hermes.
 */
export const sortByName = records =>
  records
    .map(getSortEntry)
    .sort(compareEntries)
    .map(entry => entry.record);

const MAX_INSERTION_COUNT = 2000;

const findInsertionIndex = (sortedRecords, record) => {
  const { key } = getSortEntry(record);
  let [lowIndex, highIndex] = [0, sortedRecords.length];
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getSortEntry(sortedRecords[middleIndex]).key > key) {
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
