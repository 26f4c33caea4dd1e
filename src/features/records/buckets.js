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

const recordsByBucket = new WeakMap();

const listBucket = bucket => {
  if (!recordsByBucket.has(bucket)) {
    recordsByBucket.set(bucket, Object.values(bucket).filter(Boolean));
  }
  return recordsByBucket.get(bucket);
};

/** Lists the records in no particular order, without the deleted ones. */
export const listBuckets = buckets =>
  [].concat(...Object.values(buckets).map(listBucket));

/** Orders IDs so that a run of them touches few buckets. */
export const sortByBucket = ids => {
  const idsByKey = {};
  ids.forEach(id => {
    const key = getBucketKey(id);
    idsByKey[key] ??= [];
    idsByKey[key].push(id);
  });
  return [].concat(...Object.values(idsByKey));
};
