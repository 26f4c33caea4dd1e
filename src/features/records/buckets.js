import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '../../utils/grouping';

// A collection is spread over 256 objects by the last two digits of each UUID,
// so an immutable update copies one small bucket instead of every record.

const getBucketKey = id => id.slice(-2);

export const getFromBuckets = (buckets, id) => buckets[getBucketKey(id)]?.[id];

/** @param {{id: string, record: object | null}[]} entries */
export const setInBuckets = (buckets, entries) => {
  const changedBuckets = {};
  entries.forEach(({ id, record }) => {
    const key = getBucketKey(id);
    changedBuckets[key] ??= { ...buckets[key] };
    changedBuckets[key][id] = record;
  });
  return { ...buckets, ...changedBuckets };
};

const groupByBucket = (items, getId) =>
  groupBy(items, item => getBucketKey(getId(item)));

/** Orders IDs so that a run of them touches few buckets. */
export const sortByBucket = ids =>
  [].concat(...Object.values(groupByBucket(ids, id => id)));

const listBucket = weakMapMemoize((bucket, ...entries) => {
  const overrides = Object.fromEntries(
    entries.map(({ id, record }) => [id, record]),
  );
  return Object.values(
    entries.length > 0 ? { ...bucket, ...overrides } : bucket,
  ).filter(Boolean);
});

/**
 * Maps the key of each bucket to its records, with `entries` applied and without
 * the deleted ones. Memoized on each argument, as a whole and for each bucket.
 */
export const listBuckets = weakMapMemoize((buckets, ...entries) => {
  const entriesByKey = groupByBucket(entries, ({ id }) => id);
  const recordsByKey = {};
  for (const key of Object.keys({ ...buckets, ...entriesByKey })) {
    recordsByKey[key] = listBucket(buckets[key], ...(entriesByKey[key] ?? []));
  }
  return recordsByKey;
});
