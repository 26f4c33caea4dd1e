import { buildEndDestination, isChildPlacement } from './placement';
import { isGroup } from './positionKinds';

/**
 * @typedef {import('./outline').OutlineRow} OutlineRow
 * @typedef {object} DropTarget
 * @property {import('./placement').Destination} destination
 * @property {OutlineRow | null} parent The group that receives the row.
 * @property {{rowIndex: number, edge: 'top' | 'bottom' | 'outline', depth: number}} indicator
 */

// The fraction of a group row's height, at its top and bottom, that drops beside the group.
const GROUP_EDGE_FRACTION = 0.25;

const INDICATOR_EDGES = {
  before: 'top',
  after: 'bottom',
  firstChild: 'bottom',
  lastChild: 'outline',
};

/** Returns the indexes of the row `rootId` and its descendants; `end` is exclusive. */
export const findSubtreeRange = (rows, rootId) => {
  const start = rows.findIndex(row => row.position.id === rootId);
  if (start === -1) {
    return undefined;
  }
  let end = start + 1;
  while (end < rows.length && rows[end].depth > rows[start].depth) {
    end++;
  }
  return { start, end };
};

export const isInRange = (range, index) =>
  index >= range.start && index < range.end;

const choosePlacement = (rows, { rowIndex, fraction }) => {
  const row = rows[rowIndex];
  if (!isGroup(row.position)) {
    return fraction < 0.5 ? 'before' : 'after';
  }
  if (fraction < GROUP_EDGE_FRACTION) {
    return 'before';
  }
  const hasVisibleChildren = rows[rowIndex + 1]?.parent === row;
  if (hasVisibleChildren) {
    return 'firstChild';
  }
  return fraction > 1 - GROUP_EDGE_FRACTION ? 'after' : 'lastChild';
};

/**
 * @param {OutlineRow[]} rows The visible rows.
 * @param {{start: number, end: number}} draggedRange
 * @param {{rowIndex: number, fraction: number}} pointer The nearest row, and the offset in it as a
 *   fraction of its height. The fraction exceeds 1 below the last row.
 * @returns {DropTarget | null} Null over the dragged rows.
 */
export const findDropTarget = (rows, draggedRange, pointer) => {
  const { rowIndex, fraction } = pointer;
  if (rowIndex === rows.length - 1 && fraction > 1) {
    return {
      destination: buildEndDestination(null),
      parent: null,
      indicator: { rowIndex, edge: 'bottom', depth: 0 },
    };
  }
  if (isInRange(draggedRange, rowIndex)) {
    return null;
  }
  const row = rows[rowIndex];
  const placement = choosePlacement(rows, pointer);
  const parent = isChildPlacement(placement) ? row : row.parent;
  return {
    destination: { anchorId: row.position.id, placement },
    parent,
    indicator: {
      rowIndex,
      edge: INDICATOR_EDGES[placement],
      depth: parent ? parent.depth + 1 : 0,
    },
  };
};
