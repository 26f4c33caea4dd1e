import { createAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { sessionOpened } from '../auth/authSlice';
import { getFromBuckets, setInBuckets } from './buckets';
import { ENTITY_TYPES } from './entities';

/** `{entityType, entries}` from the server. They replace what the state holds. */
export const recordsConfirmed = createAction('records/confirmed');
/** `{entityType, entries, isComplete}` from storage. What the state holds is newer. */
export const recordsLoaded = createAction('records/loaded');
export const positionsRequested = createAction('records/positionsRequested');
export const positionsLoaded = createAction('records/positionsLoaded');

const initialState = {
  /** Confirmed records by entity type. A deleted record is null. */
  buckets: Object.fromEntries(ENTITY_TYPES.map(entityType => [entityType, {}])),
  isLoaded: {},
  /** Confirmed positions of the opened documents by ID; null while they load. */
  positions: {},
  /** A new object for each session. Caches outside the store use it as a weak key. */
  cacheKey: {},
};

const setRecords = (state, entityType, entries) => ({
  ...state,
  buckets: {
    ...state.buckets,
    [entityType]: setInBuckets(state.buckets[entityType], entries),
  },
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

const addLoadedRecords = (state, { entityType, entries, isComplete }) => {
  const missingEntries = entries.filter(
    ({ id, record }) =>
      record !== undefined &&
      getFromBuckets(state.buckets[entityType], id) === undefined,
  );
  const nextState =
    missingEntries.length > 0
      ? setRecords(state, entityType, missingEntries)
      : state;
  return isComplete
    ? { ...nextState, isLoaded: { ...state.isLoaded, [entityType]: true } }
    : nextState;
};

// Written without createSlice: Immer would traverse and freeze every record.
export const recordsReducer = (state = initialState, { type, payload }) => {
  switch (type) {
    case sessionOpened.type:
      return addLoadedRecords(
        { ...state, cacheKey: {} },
        {
          entityType: 'company',
          entries: [{ id: payload.session.companyId, record: payload.company }],
          isComplete: true,
        },
      );
    case recordsConfirmed.type:
      return addConfirmedRecords(state, payload);
    case recordsLoaded.type:
      return addLoadedRecords(state, payload);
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
