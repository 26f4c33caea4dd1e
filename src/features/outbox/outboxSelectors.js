import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getTargetIds } from './mutationEffects';
import { collectWithDependents, isBlocking } from './outboxOrdering';

const NO_MUTATIONS = [];

/** @returns {import('./mutations').Mutation[]} */
export const selectOutbox = state => state.outbox;

export const selectRejectedMutations = createSelector([selectOutbox], outbox =>
  outbox.filter(({ rejection }) => rejection),
);

const selectMutationsByRecordId = createSelector([selectOutbox], outbox => {
  const index = {};
  for (const mutation of outbox) {
    for (const id of getTargetIds(mutation)) {
      index[id] ??= [];
      index[id].push(mutation);
    }
  }
  return index;
});

const getStableList = weakMapMemoize((...items) => items);

/** The mutations that write a record, in outbox order. */
export const selectRecordMutations = (state, id) => {
  const mutations = selectMutationsByRecordId(state)[id];
  return mutations ? getStableList(...mutations) : NO_MUTATIONS;
};

export const selectSyncState = (state, id) => {
  const mutations = selectRecordMutations(state, id);
  if (mutations.length === 0) {
    return 'synced';
  }
  return mutations.some(({ rejection }) => rejection) ? 'rejected' : 'pending';
};

/** The rejected mutations that write a record or block one that does. Not memoized. */
export const selectRejectionsAffecting = (state, id) => {
  const mutations = selectRecordMutations(state, id);
  return selectRejectedMutations(state).filter(rejected => {
    const affected = collectWithDependents(
      selectOutbox(state),
      other => other === rejected,
    );
    return mutations.some(
      mutation =>
        mutation === rejected ||
        (isBlocking(rejected) && affected.has(mutation)),
    );
  });
};
