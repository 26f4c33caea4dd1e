import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../utils/memoize';
import { processInTimeSlices } from '../../utils/scheduling';
import { createSortedMap } from '../../utils/sortedMap';
import { getNameSortKey } from '../../utils/sorting';
import { selectSessionKey } from '../auth/authSelectors';
import {
  NO_RECORDS,
  selectIsCollectionLoaded,
  selectRecordsByBucket,
} from './recordsSelectors';

/** Holds the last version of a collection that it was given, and sorts only the records that differ from it. */
const createSorter = ({ getSortKey, isDescending }) => {
  const sortedMap = createSortedMap({ isDescending });
  const sortedBuckets = {};

  const updateBucket = (bucketKey, records = NO_RECORDS) => {
    if (records === sortedBuckets[bucketKey]) {
      return;
    }
    const removedRecords = new Set(sortedBuckets[bucketKey]);
    const addedRecords = records.filter(
      record => !removedRecords.delete(record),
    );
    removedRecords.forEach(record => sortedMap.removeItem(getSortKey(record)));
    addedRecords.forEach(record =>
      sortedMap.addItem(getSortKey(record), record),
    );
    sortedBuckets[bucketKey] = records;
  };

  const sortRecords = recordsByBucket => {
    Object.keys({ ...sortedBuckets, ...recordsByBucket }).forEach(bucketKey =>
      updateBucket(bucketKey, recordsByBucket[bucketKey]),
    );
    return sortedMap.listItems();
  };

  return { updateBucket, sortRecords };
};

/**
 * Keeps a collection that is too large to sort during a tap in the order of `getSortKey`,
 * which returns a unique string for each record.
 *
 * @param [options.searchFilter] A filter of utils/search whose index follows the collection.
 */
export const createSortedCollection = (
  entityType,
  { getSortKey = getNameSortKey, isDescending, searchFilter },
) => {
  const getSorter = memoizeByObject(() =>
    createSorter({ getSortKey, isDescending }),
  );
  const selectSorter = state => getSorter(selectSessionKey(state));
  const selectBuckets = state => selectRecordsByBucket(state, entityType);

  const selectLoadedRecords = createSelector(
    [selectSorter, selectBuckets],
    (sorter, recordsByBucket) => {
      const records = sorter.sortRecords(recordsByBucket);
      searchFilter?.indexItems(records);
      return records;
    },
  );

  return {
    /** A segmented list. Empty until the collection is loaded. */
    selectRecords: state =>
      selectIsCollectionLoaded(state, entityType)
        ? selectLoadedRecords(state)
        : NO_RECORDS,

    /** A thunk that does the work of `selectRecords` in time slices, so that no tap has to. */
    prepareRecords: () => async (_dispatch, getState) => {
      await processInTimeSlices(Object.keys(selectBuckets(getState())), key => {
        const state = getState();
        selectSorter(state).updateBucket(key, selectBuckets(state)[key]);
      });
      const state = getState();
      await searchFilter?.prepareItems(
        selectSorter(state).sortRecords(selectBuckets(state)),
      );
    },
  };
};
