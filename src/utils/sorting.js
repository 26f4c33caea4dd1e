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
