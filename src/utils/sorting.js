import { memoizeByObject } from './memoize';
import { normalizeSearchText } from './search';

const KEY_SEPARATOR = '\0';

export const getNormalizedName = memoizeByObject(record =>
  normalizeSearchText(record.name),
);

/**
 * Sorts immutable records by `name`, ignoring letter case and accents. It sorts strings that
 * end in the record's index, since on Hermes a comparator or Intl.Collator costs a call per pair.
 */
export const sortByName = records =>
  records
    .map((record, index) =>
      [getNormalizedName(record), index].join(KEY_SEPARATOR),
    )
    .sort()
    .map(key => records[key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1)]);

const findInsertionIndex = (sortedRecords, record) => {
  const name = getNormalizedName(record);
  let lowIndex = 0;
  let highIndex = sortedRecords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getNormalizedName(sortedRecords[middleIndex]) > name) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
};

/** Returns `sortedRecords` and `addedRecords` together, in the order of `sortByName`. */
export const mergeByName = (sortedRecords, addedRecords) => {
  const mergedRecords = [];
  let copiedCount = 0;
  for (const record of sortByName(addedRecords)) {
    const insertionIndex = findInsertionIndex(sortedRecords, record);
    while (copiedCount < insertionIndex) {
      mergedRecords.push(sortedRecords[copiedCount++]);
    }
    mergedRecords.push(record);
  }
  return mergedRecords.concat(sortedRecords.slice(copiedCount));
};
