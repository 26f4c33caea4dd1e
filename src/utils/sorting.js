import { memoizeByObject } from './memoize';
import { normalizeSearchText } from './searchText';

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

/** Orders records like `sortByName`, and those with equal names by ID. */
export const getNameSortKey = ({ name, id }) =>
  [normalizeSearchText(name), id].join(KEY_SEPARATOR);
