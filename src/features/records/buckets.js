import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '../../utils/grouping';

// A collection is a Map of up to 256 buckets, by the last two digits of each UUID.
// A bucket is a Map of records by ID, so an immutable update copies few records.

// A number, since a substring would be allocated and hashed for each lookup.
const getBucketKey = id =>
  id.charCodeAt(id.length - 2) * 128 + id.charCodeAt(id.length - 1);

const groupEntriesByBucket = entries =>
  groupBy(entries, ({ id }) => getBucketKey(id));

const setInBucket = (bucket, entries) => {
  const nextBucket = new Map(bucket);
  entries.forEach(({ id, record }) => nextBucket.set(id, record));
  return nextBucket;
};

export const getFromBuckets = (buckets, id) =>
  buckets.get(getBucketKey(id))?.get(id);

/** @param {{id: string, record: object | null}[]} entries */
export const setInBuckets = (buckets, entries) => {
  const nextBuckets = new Map(buckets);
  groupEntriesByBucket(entries).forEach((bucketEntries, key) =>
    nextBuckets.set(key, setInBucket(buckets.get(key), bucketEntries)),
  );
  return nextBuckets;
};

/** Modifies `buckets`, which must not be in the state yet. */
export const addToNewBuckets = (buckets, id, record) => {
  const key = getBucketKey(id);
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.set(id, record);
  } else {
    buckets.set(key, new Map([[id, record]]));
  }
};

/** Where both have an ID, the record of `newerBuckets` is kept. */
export const mergeBuckets = (olderBuckets, newerBuckets) => {
  const buckets = new Map(olderBuckets);
  newerBuckets.forEach((newerBucket, key) => {
    const bucket = new Map(olderBuckets.get(key));
    newerBucket.forEach((record, id) => bucket.set(id, record));
    buckets.set(key, bucket);
  });
  return buckets;
};

const listBucket = weakMapMemoize((bucket, ...entries) => {
  const records = entries.length > 0 ? setInBucket(bucket, entries) : bucket;
  return Array.from(records.values()).filter(Boolean);
});

/**
 * Maps the key of each bucket to its records, with `entries` applied and without
 * the deleted ones. Memoized on each argument, as a whole and for each bucket.
 */
export const listBuckets = weakMapMemoize((buckets, ...entries) => {
  const recordsByKey = {};
  buckets.forEach((bucket, key) => {
    recordsByKey[key] = listBucket(bucket);
  });
  groupEntriesByBucket(entries).forEach((bucketEntries, key) => {
    recordsByKey[key] = listBucket(buckets.get(key), ...bucketEntries);
  });
  return recordsByKey;
});
