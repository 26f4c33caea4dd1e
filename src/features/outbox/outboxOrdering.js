import { memoizeByObject } from '../../utils/memoize';
import { getTargetIds } from './mutationEffects';

const UUID_LENGTH = 36;

/**
 * Lists the ends of the strings in `object`, at any depth, that are as long as an ID.
 * Memoized, so that an edit of a long document reads only its changed positions.
 */
const listPossibleIds = memoizeByObject(object => {
  const ids = [];
  for (const value of Object.values(object)) {
    if (typeof value === 'string' && value.length >= UUID_LENGTH) {
      ids.push(value.slice(-UUID_LENGTH));
    } else if (typeof value === 'object' && value !== null) {
      listPossibleIds(value).forEach(id => ids.push(id));
    }
  }
  return ids;
});

const isBlocking = mutation =>
  Boolean(mutation.rejection) && mutation.kind !== 'notice';

/** Finds the other records of `outbox` that a mutation names at any depth, media URLs included. */
export const findReferencedIds = (outbox, { recordId, changes, payload }) => {
  const pendingIds = new Set(
    outbox.flatMap(mutation => getTargetIds(mutation)),
  );
  pendingIds.delete(recordId);
  if (pendingIds.size === 0) {
    return [];
  }
  const namedIds = listPossibleIds({ ...changes, ...payload });
  return [...new Set(namedIds.filter(id => pendingIds.has(id)))];
};

/** Returns the mutations that match `isRoot` and, transitively, the later ones that name their records. */
export const collectWithDependents = (outbox, isRoot) => {
  const mutations = new Set();
  const recordIds = new Set();
  for (const mutation of outbox) {
    const targetIds = getTargetIds(mutation);
    if (
      isRoot(mutation) ||
      [...targetIds, ...mutation.referencedIds].some(id => recordIds.has(id))
    ) {
      mutations.add(mutation);
      targetIds.forEach(id => recordIds.add(id));
    }
  }
  return mutations;
};

/** Returns the rejected mutations, those of `skippedIds`, and those that wait for them. */
export const findBlockedMutations = (outbox, skippedIds = []) => {
  const isRoot = mutation =>
    isBlocking(mutation) || skippedIds.includes(mutation.id);
  return outbox.some(isRoot)
    ? collectWithDependents(outbox, isRoot)
    : new Set();
};

export const findNextMutation = (outbox, skippedIds) => {
  const blockedMutations = findBlockedMutations(outbox, skippedIds);
  return outbox.find(
    mutation =>
      !mutation.rejection &&
      !mutation.isAcknowledged &&
      !blockedMutations.has(mutation),
  );
};
