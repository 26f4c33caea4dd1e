import { groupBy } from '../../utils/grouping';
import { memoizeByObject } from '../../utils/memoize';
import { calculateLineCents } from './lineNet';
import { isGroup, isOptionalItem } from './positionKinds';

/**
 * @typedef {import('../../services/api/schema').Position} Position
 * @typedef {object} OutlineRow
 * @property {Position} position
 * @property {OutlineRow | null} parent
 * @property {number} depth Zero at the top level.
 * @property {number} ordinal The last part of `number`.
 * @property {string} number Such as "1.2.3"; empty for a text line.
 * @property {bigint} netCents For a group, the sum of its billable descendants.
 */

/** Deeper rows share one indent, and show their level with a shortened number. */
export const MAX_DISPLAY_DEPTH = 4;

export const compareSort = (left, right) =>
  (left.sort ?? 0) - (right.sort ?? 0);

const buildSiblingRows = (siblings, parent) => {
  const prefix = parent ? `${parent.number}.` : '';
  const depth = parent ? parent.depth + 1 : 0;
  let ordinal = 0;
  return siblings.sort(compareSort).map(position => {
    const isNumbered = position.kind !== 'text';
    ordinal += Number(isNumbered);
    return {
      position,
      parent,
      depth,
      ordinal,
      number: isNumbered ? `${prefix}${ordinal}` : '',
      netCents: position.kind === 'item' ? calculateLineCents(position) : 0n,
    };
  });
};

// Descendants follow their group, so a reverse pass completes each group before its parent.
const sumGroupTotals = rows => {
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index];
    if (row.parent && !isOptionalItem(row.position)) {
      row.parent.netCents += row.netCents;
    }
  }
};

/**
 * Orders flat positions depth first. Iterative, so nesting depth is unlimited.
 * The result is cached for each immutable array, and must not be modified.
 *
 * @param {Position[]} positions
 * @returns {OutlineRow[]}
 */
export const buildOutline = memoizeByObject(positions => {
  const childrenByParentId = groupBy(
    positions,
    position => position.parentId ?? null,
  );
  const rows = [];
  const stack = buildSiblingRows(
    childrenByParentId.get(null) ?? [],
    null,
  ).reverse();
  while (stack.length > 0) {
    const row = stack.pop();
    rows.push(row);
    const children = childrenByParentId.get(row.position.id);
    if (children) {
      for (const childRow of buildSiblingRows(children, row).reverse()) {
        stack.push(childRow);
      }
    }
  }
  sumGroupTotals(rows);
  return rows;
});

/**
 * @param {OutlineRow[]} rows
 * @param {Set<string>} collapsedIds IDs of the groups whose descendants are omitted.
 */
export const filterVisibleRows = (rows, collapsedIds) => {
  let collapsedDepth = Infinity;
  return rows.filter(row => {
    if (row.depth > collapsedDepth) {
      return false;
    }
    collapsedDepth = collapsedIds.has(row.position.id) ? row.depth : Infinity;
    return true;
  });
};

/** @returns {string | null} The group that a line added below the last of `rows` belongs to. */
export const findTrailingGroupId = rows => {
  const position = rows[rows.length - 1]?.position;
  if (!position) {
    return null;
  }
  return isGroup(position) ? position.id : (position.parentId ?? null);
};

/** @param {OutlineRow} row */
export const formatRowNumber = ({ position, parent, depth, ordinal, number }) =>
  position.itemNumber ||
  (number && depth > MAX_DISPLAY_DEPTH
    ? `…${parent.ordinal}.${ordinal}`
    : number);

/** @returns {string} Empty while the indent shows the depth. */
export const formatLevel = depth =>
  depth > MAX_DISPLAY_DEPTH ? `Level ${depth + 1}` : '';

/** @param {OutlineRow} row */
export const formatGroupLabel = row =>
  `${formatRowNumber(row)} ${row.position.text ?? ''}`;
