import {
  findEntry,
  listSubtreeIds,
  offsetLocation,
  removeBlock,
} from './blockTree';
import { BLOCK_TYPES } from './blockTypes';

export const SECTION_LABELS = {
  header: 'Header',
  blocks: 'Page',
  footer: 'Footer',
};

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
        ? [
            row,
            ...listRows(
              block,
              BLOCK_TYPES[block.type].slotLabels,
              depth + 1,
              isExpanded,
            ),
          ]
        : [row];
    });
    return [slotRow, ...blockRows];
  });

/** Flattens `design` into rows. Each slot has a heading row without `block`, followed by its blocks. */
export const buildOutline = (design, isExpanded) =>
  listRows(design, SECTION_LABELS, 0, isExpanded);

/** Lists the heading rows of all slots that can take the block, outermost first. */
export const listDestinations = (design, blockId) =>
  buildOutline(removeBlock(design, blockId), () => true)
    .filter(row => !row.block)
    .sort((a, b) => a.depth - b.depth);

/**
 * Finds where the block `blockId` drops when the pointer is at `fraction` of `rows[rowIndex]`.
 * A gap after nested blocks belongs to several levels, of which the nearest to the block's own wins.
 *
 * @returns {{previousKey: string, depth: number, location: object}} `previousKey` is the row above the gap.
 */
export const findDropTarget = (
  design,
  rows,
  blockId,
  { rowIndex, fraction },
) => {
  const dragged = findEntry(design, blockId);
  const draggedIds = listSubtreeIds(dragged.block);
  const isStationary = row =>
    row.key !== blockId && !draggedIds.includes(row.location.parentId);
  const gapIndex = Math.max(fraction < 0.5 ? rowIndex : rowIndex + 1, 1);
  const rowAbove = rows.slice(0, gapIndex).filter(isStationary).pop();
  const rowBelow = rows.slice(gapIndex).find(isStationary);
  // The first heading of an expanded block is part of that block.
  const previous = rowAbove.isExpanded ? rowBelow : rowAbove;
  if (!previous.block) {
    return {
      previousKey: previous.key,
      depth: previous.depth,
      location: previous.location,
    };
  }

  const depth = Math.min(
    Math.max(dragged.ancestorIds.length, rowBelow?.depth ?? 0),
    previous.depth,
  );
  const remainder = removeBlock(design, blockId);
  const siblingId =
    findEntry(remainder, previous.key).ancestorIds[depth] ?? previous.key;
  const location = offsetLocation(findEntry(remainder, siblingId).location, 1);
  return { previousKey: previous.key, depth, location };
};
