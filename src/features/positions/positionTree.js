import { createId } from '../../utils/ids';
import { buildOutline } from './outline';

// Edits of the flat position list. Each returns a new list in which unchanged
// positions keep their identity, which the line cache and row memoization rely on.

export const isChildOf = (position, parentId) =>
  (position.parentId ?? null) === (parentId ?? null);

/** Adds `position` as the last child of `position.parentId`. */
const appendPosition = (positions, position) => {
  const lastSort = positions
    .filter(sibling => isChildOf(sibling, position.parentId))
    .reduce((maximum, sibling) => Math.max(maximum, sibling.sort ?? 0), -1);
  return [...positions, { ...position, sort: lastSort + 1 }];
};

/** Replaces the position with the same ID. A new or re-parented position is appended to its parent. */
export const upsertPosition = (positions, position) => {
  const previous = positions.find(({ id }) => id === position.id);
  if (previous && isChildOf(previous, position.parentId)) {
    return positions.map(other => (other === previous ? position : other));
  }
  return appendPosition(
    positions.filter(other => other !== previous),
    position,
  );
};

/** @returns {Set<string>} `rootId` and the IDs of all its descendants. */
export const collectSubtreeIds = (positions, rootId) => {
  const ids = new Set([rootId]);
  for (const { position } of buildOutline(positions)) {
    if (ids.has(position.parentId)) {
      ids.add(position.id);
    }
  }
  return ids;
};

export const listAncestorIds = (positions, positionId) => {
  const parentIds = new Map(
    positions.map(({ id, parentId }) => [id, parentId]),
  );
  const ancestorIds = [];
  for (let id = parentIds.get(positionId); id; id = parentIds.get(id)) {
    ancestorIds.push(id);
  }
  return ancestorIds;
};

/** Returns the position `rootId`, made top-level, and its descendants. */
export const extractSubtree = (positions, rootId) => {
  const ids = collectSubtreeIds(positions, rootId);
  return positions
    .filter(({ id }) => ids.has(id))
    .map(position =>
      position.id === rootId ? { ...position, parentId: null } : position,
    );
};

const omitLinkFields = ({
  timeEntryIds,
  sourcePositionId,
  itemNumber,
  ...position
}) => position;

/** Omits the values that are valid only in the document that `position` comes from. */
export const omitDocumentLinks = position =>
  position.timeEntryIds || position.sourcePositionId || position.itemNumber
    ? omitLinkFields(position)
    : position;

export const removeSubtree = (positions, rootId) => {
  const removedIds = collectSubtreeIds(positions, rootId);
  return positions.filter(({ id }) => !removedIds.has(id));
};

/** Copies `positions` under new IDs. A position whose parent is not among them becomes top-level. */
export const clonePositions = positions => {
  const newIds = new Map(positions.map(({ id }) => [id, createId()]));
  return positions.map(position => ({
    ...position,
    id: newIds.get(position.id),
    parentId: newIds.get(position.parentId) ?? null,
  }));
};

/**
 * Reverts the edit from `before` to `after` in `positions`, keeping changes
 * that another device has made to other positions since.
 */
export const revertPositions = (positions, { before, after }) => {
  const beforeSet = new Set(before);
  const afterSet = new Set(after);
  const restored = before.filter(position => !afterSet.has(position));
  const written = after.filter(position => !beforeSet.has(position));
  const editedIds = new Set([...restored, ...written].map(({ id }) => id));
  const reverted = [
    ...positions.filter(({ id }) => !editedIds.has(id)),
    ...restored,
  ];
  const reachable = new Set(buildOutline(reverted).map(row => row.position));
  return reverted.map(position =>
    reachable.has(position) ? position : { ...position, parentId: null },
  );
};
