import { splitIntoBatches } from '../../services/storage/jsonDatabase';
import { getAccountStorage, runSharedTask } from '../../store/accountThunks';
import { presortedCollections } from '../../store/presortedCollections';
import { selectCompanyId } from '../auth/authSelectors';
import { sortByBucket } from './buckets';
import { attachPositions, detachPositions, ENTITIES } from './entities';
import {
  selectConfirmedPositions,
  selectConfirmedRecord,
  selectDocumentPositions,
  selectIsCollectionLoaded,
} from './recordsSelectors';
import {
  positionsLoaded,
  positionsRequested,
  recordsConfirmed,
  recordsLoaded,
} from './recordsSlice';

// Each batch awaits the device, which lets touches and rendering run in between.
const LOAD_BATCH_SIZE = 2000;

/** Reads a collection from storage, once for each session. */
export const loadCollection = entityType => async (dispatch, getState) => {
  if (selectIsCollectionLoaded(getState(), entityType)) {
    return;
  }
  const companyId = selectCompanyId(getState());
  const storage = dispatch(getAccountStorage());
  const addEntries = (entries, isComplete) => {
    if (companyId === selectCompanyId(getState())) {
      dispatch(recordsLoaded({ entityType, entries, isComplete }));
    }
  };

  await dispatch(
    runSharedTask(`load/${entityType}`, async () => {
      const ids = sortByBucket(await storage.listRecordIds(entityType));
      for (const batch of splitIntoBatches(ids, LOAD_BATCH_SIZE)) {
        const records = await storage.readRecords(entityType, batch);
        addEntries(
          batch.map((id, index) => ({ id, record: records[index] })),
          false,
        );
      }
      if (entityType in presortedCollections) {
        await dispatch(presortedCollections[entityType].prepareRecords());
      }
      addEntries([], true);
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
      dispatch(recordsLoaded({ entityType, entries: [{ id, record }] }));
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
