import { compareSort } from './outline';
import { clonePositions, collectSubtreeIds, isChildOf } from './positionTree';

/**
 * @typedef {object} Destination
 * @property {string | null} anchorId A position, or null for the root of the tree.
 * @property {'before' | 'after' | 'firstChild' | 'lastChild'} placement Relative to the anchor.
 */

const listChildren = (positions, parentId) =>
  positions.filter(position => isChildOf(position, parentId)).sort(compareSort);

export const isChildPlacement = placement =>
  placement === 'firstChild' || placement === 'lastChild';

/** @returns {Destination} */
export const buildEndDestination = parentId => ({
  anchorId: parentId,
  placement: 'lastChild',
});

// An anchor that another device has deleted resolves to the end of the top level.
const resolveDestination = (positions, { anchorId, placement }) => {
  const anchor = positions.find(({ id }) => id === anchorId);
  const parentId =
    (isChildPlacement(placement) ? anchor?.id : anchor?.parentId) ?? null;
  const siblings = listChildren(positions, parentId);
  const indexByPlacement = {
    before: siblings.indexOf(anchor),
    after: siblings.indexOf(anchor) + 1,
    firstChild: 0,
    lastChild: siblings.length,
  };
  return {
    parentId,
    siblings,
    index: anchor ? indexByPlacement[placement] : siblings.length,
  };
};

/** Makes `children`, which are among `positions`, the ordered children of `parentId`. */
const assignChildren = (positions, parentId, children) => {
  const sortByChild = new Map(children.map((child, index) => [child, index]));
  return positions.map(position => {
    const sort = sortByChild.get(position);
    const isUnchanged =
      sort === undefined ||
      (sort === position.sort && isChildOf(position, parentId));
    return isUnchanged ? position : { ...position, parentId, sort };
  });
};

/**
 * Moves a position with its descendants. Returns `positions` itself if the order stays
 * the same, or if `destination` lies in the moved subtree.
 *
 * @param {Destination} destination
 */
export const moveSubtree = (positions, rootId, destination) => {
  const root = positions.find(({ id }) => id === rootId);
  if (!root || collectSubtreeIds(positions, rootId).has(destination.anchorId)) {
    return positions;
  }
  const { parentId, siblings, index } = resolveDestination(
    positions.filter(position => position !== root),
    destination,
  );
  if (listChildren(positions, parentId)[index] === root) {
    return positions;
  }
  return assignChildren(positions, parentId, [
    ...siblings.slice(0, index),
    root,
    ...siblings.slice(index),
  ]);
};

/**
 * Inserts a copy of the tree `source` under new IDs. The copies come last in the returned list.
 *
 * @param {Destination} destination
 */
export const insertCopies = (positions, source, destination) => {
  const copies = clonePositions(source);
  const { parentId, siblings, index } = resolveDestination(
    positions,
    destination,
  );
  return assignChildren([...positions, ...copies], parentId, [
    ...siblings.slice(0, index),
    ...listChildren(copies, null),
    ...siblings.slice(index),
  ]);
};

/**
 * Returns where "Move up" (`before`) or "Move down" (`after`) leads: past the adjacent
 * sibling, else out of the group. Undefined at either end of the top level.
 *
 * @returns {Destination | undefined}
 */
export const findStepDestination = (positions, position, placement) => {
  const siblings = listChildren(positions, position.parentId);
  const index = siblings.findIndex(({ id }) => id === position.id);
  const anchorId =
    siblings[index + (placement === 'before' ? -1 : 1)]?.id ??
    position.parentId;
  return anchorId ? { anchorId, placement } : undefined;
};
