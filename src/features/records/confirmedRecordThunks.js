import { splitIntoBatches } from '../../services/storage/jsonDatabase';
import { getAccountStorage, runSharedTask } from '../../store/accountThunks';
import { presortedCollections } from '../../store/presortedCollections';
import { selectSessionKey } from '../auth/authSelectors';
import { addToNewBuckets } from './buckets';
import { attachPositions, detachPositions, ENTITIES } from './entities';
import {
  selectConfirmedPositions,
  selectConfirmedRecord,
  selectDocumentPositions,
  selectIsCollectionLoaded,
} from './recordsSelectors';
import {
  collectionLoaded,
  collectionRead,
  positionsLoaded,
  positionsRequested,
  recordRead,
  recordsConfirmed,
} from './recordsSlice';

// A smaller collection is sorted within the tap that first shows it.
export const MIN_PRESORTED_COUNT = 1000;

const readBuckets = async (storage, entityType, recordIds) => {
  const buckets = new Map();
  // Each batch awaits the device, which lets touches and rendering run in between.
  for (const ids of splitIntoBatches(recordIds)) {
    const records = await storage.readRecords(entityType, ids);
    ids.forEach((id, index) => addToNewBuckets(buckets, id, records[index]));
  }
  return buckets;
};

/** Reads a collection from storage, once for each session. */
export const loadCollection = entityType => async (dispatch, getState) => {
  if (selectIsCollectionLoaded(getState(), entityType)) {
    return;
  }
  const sessionKey = selectSessionKey(getState());
  const storage = dispatch(getAccountStorage());
  const dispatchInSession = action =>
    sessionKey === selectSessionKey(getState()) && dispatch(action);

  await dispatch(
    runSharedTask(`load/${entityType}`, async () => {
      const ids = await storage.listRecordIds(entityType);
      const buckets = await readBuckets(storage, entityType, ids);
      dispatchInSession(collectionRead({ entityType, buckets }));
      if (
        entityType in presortedCollections &&
        ids.length >= MIN_PRESORTED_COUNT
      ) {
        await dispatchInSession(
          presortedCollections[entityType].prepareRecords(),
        );
      }
      dispatchInSession(collectionLoaded({ entityType }));
    }),
  );
};

const loadPositions = (entityType, id) => async (dispatch, getState) => {
  if (!selectConfirmedPositions(getState(), id)) {
    dispatch(positionsRequested({ id }));
    const positions = await dispatch(getAccountStorage()).readPositions(
      entityType,
      id,
    );
    dispatch(positionsLoaded({ id, positions }));
  }
};

/** Resolves to the document's positions with the outbox applied. */
export const loadDocumentPositions = id => async (dispatch, getState) => {
  await dispatch(loadPositions('document', id));
  return selectDocumentPositions(getState(), id);
};

/**
 * Resolves to one confirmed record with its positions, without loading its
 * collection: null if it is deleted, undefined if the server never sent it.
 */
export const loadConfirmedRecord =
  (entityType, id) => async (dispatch, getState) => {
    if (
      !selectIsCollectionLoaded(getState(), entityType) &&
      selectConfirmedRecord(getState(), entityType, id) === undefined
    ) {
      const [record] = await dispatch(getAccountStorage()).readRecords(
        entityType,
        [id],
      );
      dispatch(recordRead({ entityType, id, record }));
    }
    if (ENTITIES[entityType].hasDetachedPositions) {
      await dispatch(loadPositions(entityType, id));
    }
    return attachPositions(
      entityType,
      selectConfirmedRecord(getState(), entityType, id),
      selectConfirmedPositions(getState(), id),
    );
  };

/**
 * Stores records from the server, then shows them. The caller holds the write lock.
 *
 * @param {import('../../services/api/schema').Change[]} changes
 */
export const storeConfirmedRecords = changes => async dispatch => {
  const entriesByType = {};
  for (const { entityType, id, record } of changes) {
    entriesByType[entityType] ??= [];
    entriesByType[entityType].push({
      id,
      ...detachPositions(entityType, record),
    });
  }
  const groups = Object.entries(entriesByType);

  const storage = dispatch(getAccountStorage());
  for (const [entityType, entries] of groups) {
    await storage.writeRecords(entityType, entries);
  }
  for (const [entityType, entries] of groups) {
    dispatch(recordsConfirmed({ entityType, entries }));
  }
};
