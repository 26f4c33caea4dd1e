import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getTargetIds } from './mutationEffects';
import { isFailed, isStalled } from './mutations';
import { collectWithDependents, findBlockedMutations } from './outboxOrdering';

const NO_MUTATIONS = [];

/** @returns {import('./mutations').Mutation[]} */
export const selectOutbox = state => state.outbox;

export const selectRejectedMutations = createSelector([selectOutbox], outbox =>
  outbox.filter(({ rejection }) => rejection),
);

export const selectMutation = (state, mutationId) =>
  selectOutbox(state).find(({ id }) => id === mutationId);

export const selectFailedMutations = createSelector([selectOutbox], outbox =>
  outbox.filter(isFailed),
);

/** Splits the outbox into the `failed` mutations, the `blocked` ones that wait for them, and the `pending` rest. */
export const selectMutationGroups = createSelector([selectOutbox], outbox => {
  const stalledIds = outbox.filter(isStalled).map(({ id }) => id);
  const blocked = findBlockedMutations(outbox, stalledIds);
  const remaining = outbox.filter(mutation => !isFailed(mutation));
  return {
    failed: outbox.filter(isFailed),
    blocked: remaining.filter(mutation => blocked.has(mutation)),
    pending: remaining.filter(mutation => !blocked.has(mutation)),
  };
});

/** The number of later mutations that name the mutation's records. Not memoized. */
export const selectDependentCount = (state, mutationId) =>
  collectWithDependents(selectOutbox(state), ({ id }) => id === mutationId)
    .size - 1;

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

/** The failed mutations that write a record or block one that does. Not memoized. */
export const selectFailuresAffecting = (state, id) => {
  const mutations = selectRecordMutations(state, id);
  return selectFailedMutations(state).filter(failed => {
    const affected = collectWithDependents(
      selectOutbox(state),
      other => other === failed,
    );
    return mutations.some(
      mutation =>
        mutation === failed ||
        (failed.kind !== 'notice' && affected.has(mutation)),
    );
  });
};
