import { findEntry, offsetLocation, removeBlock } from './blockTree';
import { BLOCK_TYPES } from './blockTypes';

const SECTION_LABELS = { header: 'Header', blocks: 'Page', footer: 'Footer' };

export const isContainer = block => Boolean(BLOCK_TYPES[block.type].slotLabels);

const listRows = (parent, slotLabels, depth, isExpanded) =>
  Object.entries(slotLabels).flatMap(([slotKey, label]) => {
    const start = { parentId: parent.id, slotKey, index: 0 };
    const blocks = parent[slotKey] ?? [];
    const slotRow = {
      key: `${parent.id ?? 'design'}/${slotKey}`,
      label,
      depth,
      location: start,
      endLocation: offsetLocation(start, blocks.length),
    };
    const blockRows = blocks.flatMap((block, index) => {
      const row = {
        key: block.id,
        block,
        depth,
        location: offsetLocation(start, index),
        isExpanded: isContainer(block) && isExpanded(block.id),
      };
      return row.isExpanded
        ? [row, ...listRows(block, BLOCK_TYPES[block.type].slotLabels, depth + 1, isExpanded)]
        : [row];
    });
    return [slotRow, ...blockRows];
  });

/** Flattens `design` into rows. Each slot has a heading row without `block`, followed by its blocks. */
export const buildOutline = (design, isExpanded) =>
  listRows(design, SECTION_LABELS, 0, isExpanded);

/** Lists the heading rows of all slots that can take the block, which excludes its own. */
export const listDestinations = (design, blockId) =>
  buildOutline(removeBlock(design, blockId), () => true).filter(row => !row.block);

/**
 * Returns the location of the gap before `rows[gapIndex]`. A gap at the end of
 * nested blocks belongs to several levels, of which the nearest to `depth` wins.
 */
export const findGapLocation = (design, rows, gapIndex, depth) => {
  const previous = rows[Math.max(gapIndex - 1, 0)];
  const next = rows[gapIndex];
  if (!previous.block) {
    return previous.location;
  }
  if (previous.isExpanded) {
    return next.location;
  }
  const { ancestorIds } = findEntry(design, previous.key);
  const siblingId = ancestorIds[Math.max(depth, next?.depth ?? 0)] ?? previous.key;
  return offsetLocation(findEntry(design, siblingId).location, 1);
};
