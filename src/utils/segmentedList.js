import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from './grouping';
import { memoizeByObject } from './memoize';
import { processInTimeSlices } from './scheduling';

// A segmented list is an ordinary immutable array whose origin is recorded here.
// An edit replaces few of its segments, so work that is cached for each segment
// is not repeated for the whole list. Any other array counts as one segment.

/**
 * @typedef {object} Segment
 * @property {object[]} source An immutable array.
 * @property {number[]} indexes Ascending indexes in `source`.
 * @property {object[]} items The items at `indexes`.
 */

const segmentsByList = new WeakMap();

const getWholeSegment = memoizeByObject(list => ({
  source: list,
  indexes: list.map((_item, index) => index),
  items: list,
}));

/** @returns {Segment[]} */
export const getSegments = list =>
  segmentsByList.get(list) ?? [getWholeSegment(list)];

export const joinSegments = segments => {
  const nonEmptySegments = segments.filter(({ items }) => items.length > 0);
  const list = [].concat(...nonEmptySegments.map(({ items }) => items));
  segmentsByList.set(list, nonEmptySegments);
  return list;
};

/** Like `lists.flat()`, but keeps the segments. */
export const joinLists = lists => joinSegments(lists.flatMap(getSegments));

/** `indexes` is a subset of `segment.indexes`. */
export const narrowSegment = (segment, indexes) => {
  if (indexes.length === segment.indexes.length) {
    return segment;
  }
  const { source } = segment;
  const items = new Array(indexes.length);
  // A plain loop: without a JIT compiler, a callback costs more than the copy.
  for (let index = 0; index < indexes.length; index++) {
    items[index] = source[indexes[index]];
  }
  return { source, indexes, items };
};

const filterSegment = weakMapMemoize((predicate, segment) => {
  const { items, indexes } = segment;
  const matchingIndexes = [];
  for (let index = 0; index < items.length; index++) {
    if (predicate(items[index])) {
      matchingIndexes.push(indexes[index]);
    }
  }
  return narrowSegment(segment, matchingIndexes);
});

/**
 * Like `list.filter`, but keeps the segments. Results are cached for each
 * `predicate` and segment, so `predicate` must depend only on its item.
 */
export const filterList = weakMapMemoize((list, predicate) =>
  joinSegments(
    getSegments(list).map(segment => filterSegment(predicate, segment)),
  ),
);

/** Resolves to the result of `filterList`, and fills its cache without delaying a tap. */
export const filterInTimeSlices = async (list, predicate) => {
  await processInTimeSlices(getSegments(list), segment =>
    filterSegment(predicate, segment),
  );
  return filterList(list, predicate);
};

/**
 * Returns `(list, key) => items` that finds the items whose `getKey` equals `key`.
 * In a segmented list it indexes each segment once. It scans any other array.
 */
export const createLookup = getKey => {
  const indexSegment = memoizeByObject(({ items }) => groupBy(items, getKey));
  return (list, key) =>
    segmentsByList.has(list)
      ? getSegments(list).flatMap(
          segment => indexSegment(segment).get(key) ?? [],
        )
      : list.filter(item => getKey(item) === key);
};
