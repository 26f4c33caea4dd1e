import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../utils/memoize';
import { joinLists } from '../../utils/segmentedList';
import { applyEffects, indexEffects } from '../outbox/mutationEffects';
import { selectOutbox, selectRecordMutations } from '../outbox/outboxSelectors';
import { getFromBuckets, listBuckets } from './buckets';
import { isRecordLocked } from './entities';

export { selectSyncState } from '../outbox/outboxSelectors';

export const NO_RECORDS = [];

const selectBuckets = (state, entityType) => state.records.buckets[entityType];

const selectEffectsById = (state, entityType) =>
  indexEffects(selectOutbox(state))[entityType];

export const selectIsCollectionLoaded = (state, entityType) =>
  Boolean(state.records.isLoaded[entityType]);

/** The record as the server last sent it; null if deleted, undefined if unknown. */
export const selectConfirmedRecord = (state, entityType, id) =>
  getFromBuckets(selectBuckets(state, entityType), id);

export const selectConfirmedPositions = (state, id) =>
  state.records.positions[id] ?? undefined;

/** The confirmed record with the outbox applied, or undefined. */
export const selectRecord = (state, entityType, id) => {
  if (!id) {
    return undefined;
  }
  const record = selectConfirmedRecord(state, entityType, id);
  const effects = selectEffectsById(state, entityType)?.[id];
  return (effects ? applyEffects(record, ...effects) : record) ?? undefined;
};

const buildEntry = weakMapMemoize((record, id) => ({ id, record }));

/** Maps the key of each bucket to its records with the outbox applied, also while the collection loads. */
export const selectRecordsByBucket = createSelector(
  [selectBuckets, selectEffectsById],
  (buckets, effectsById = {}) => {
    const entries = Object.entries(effectsById).map(([id, effects]) =>
      buildEntry(applyEffects(getFromBuckets(buckets, id), ...effects), id),
    );
    return listBuckets(buckets, ...entries);
  },
);

const joinBuckets = memoizeByObject(recordsByBucket =>
  joinLists(Object.values(recordsByBucket)),
);

/** All records of a type with the outbox applied, as an unsorted segmented list. Empty until the collection is loaded. */
export const selectRecords = (state, entityType) =>
  selectIsCollectionLoaded(state, entityType)
    ? joinBuckets(selectRecordsByBucket(state, entityType))
    : NO_RECORDS;

/** True while storage is read, or while the first sync may still fill an empty collection. */
export const selectIsCollectionLoading = (state, entityType) =>
  !selectIsCollectionLoaded(state, entityType) ||
  (state.sync.isSyncing &&
    !state.sync.feed.isComplete &&
    selectRecords(state, entityType).length === 0);

/** The positions with the outbox applied, or undefined until they are loaded. */
export const selectDocumentPositions = (state, id) => {
  if (!id) {
    return undefined;
  }
  const isLocked = isRecordLocked(
    'document',
    selectConfirmedRecord(state, 'document', id),
  );
  const lastEdit = selectRecordMutations(state, id).findLast(
    ({ changes }) => changes?.positions,
  );
  return lastEdit && !isLocked
    ? lastEdit.changes.positions
    : selectConfirmedPositions(state, id);
};
