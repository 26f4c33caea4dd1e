import { createAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { sessionOpened } from '../auth/authSlice';
import { getFromBuckets, mergeBuckets, setInBuckets } from './buckets';
import { ENTITY_TYPES } from './entities';

/** `{entityType, entries}` from the server. They replace what the state holds. */
export const recordsConfirmed = createAction('records/confirmed');
/** `{entityType, id, record}` from storage. What the state holds is newer. */
export const recordRead = createAction('records/recordRead');
/** `{entityType, buckets}` from storage. What the state holds is newer. */
export const collectionRead = createAction('records/collectionRead');
/** `{entityType}`. From then on, selectors list the collection. */
export const collectionLoaded = createAction('records/collectionLoaded');
export const positionsRequested = createAction('records/positionsRequested');
export const positionsLoaded = createAction('records/positionsLoaded');

const initialState = {
  /** Confirmed records by entity type. A deleted record is null. */
  buckets: Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, new Map()]),
  ),
  isLoaded: {},
  /** Confirmed positions of the opened documents by ID; null while they load. */
  positions: {},
};

const updateBuckets = (state, entityType, transform) => ({
  ...state,
  buckets: {
    ...state.buckets,
    [entityType]: transform(state.buckets[entityType]),
  },
});

const setRecords = (state, entityType, entries) =>
  updateBuckets(state, entityType, buckets => setInBuckets(buckets, entries));

const markLoaded = (state, entityType) => ({
  ...state,
  isLoaded: { ...state.isLoaded, [entityType]: true },
});

const setPositions = (state, id, positions) => ({
  ...state,
  positions: { ...state.positions, [id]: positions },
});

/** Keeps the identity of unchanged positions, on which rows and line totals are memoized. */
const reuseEqualPositions = (positions, previousPositions) => {
  const previousById = new Map(
    previousPositions?.map(position => [position.id, position]),
  );
  return positions.map(position => {
    const previous = previousById.get(position.id);
    return isEqual(previous, position) ? previous : position;
  });
};

const addConfirmedRecords = (state, { entityType, entries }) =>
  entries
    .filter(({ id, positions }) => positions && id in state.positions)
    .reduce(
      (nextState, { id, positions }) =>
        setPositions(
          nextState,
          id,
          reuseEqualPositions(positions, state.positions[id]),
        ),
      setRecords(state, entityType, entries),
    );

const addStoredRecord = (state, { entityType, id, record }) =>
  record !== undefined &&
  getFromBuckets(state.buckets[entityType], id) === undefined
    ? setRecords(state, entityType, [{ id, record }])
    : state;

// Written without createSlice: Immer would traverse and freeze every record.
export const recordsReducer = (state = initialState, { type, payload }) => {
  switch (type) {
    case sessionOpened.type:
      return addStoredRecord(markLoaded(state, 'company'), {
        entityType: 'company',
        id: payload.session.companyId,
        record: payload.company,
      });
    case recordsConfirmed.type:
      return addConfirmedRecords(state, payload);
    case recordRead.type:
      return addStoredRecord(state, payload);
    case collectionRead.type:
      return updateBuckets(state, payload.entityType, buckets =>
        mergeBuckets(payload.buckets, buckets),
      );
    case collectionLoaded.type:
      return markLoaded(state, payload.entityType);
    case positionsRequested.type:
      return setPositions(state, payload.id, null);
    case positionsLoaded.type:
      return state.positions[payload.id] === null
        ? setPositions(state, payload.id, payload.positions)
        : state;
    default:
      return state;
  }
};
