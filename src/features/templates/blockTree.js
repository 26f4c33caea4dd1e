import { createId } from '../../utils/ids';

/**
 * A design is the root of a tree of blocks: `{pageSize, header, blocks, footer}`.
 * A slot is one list of children, and a location is an index in a slot.
 *
 * @typedef {import('../../services/api/schema').TemplateBlock} Block
 * @typedef {{parentId?: string, slotKey: string, index: number}} BlockLocation
 *   `parentId` is undefined in a section of the design.
 */

const SLOT_KEYS = ['header', 'blocks', 'elseBlocks', 'footer'];

const mapSlots = (node, mapBlocks) => ({
  ...node,
  ...Object.fromEntries(
    SLOT_KEYS.filter(key => node[key]).map(key => [key, mapBlocks(node[key])]),
  ),
});

const mapDescendants = (node, mapBlock) =>
  mapSlots(node, blocks =>
    blocks.map(block => mapBlock(mapDescendants(block, mapBlock))),
  );

/** @returns {{block: Block, location: BlockLocation, ancestorIds: string[]}[]} The descendants of `node`, in print order. */
export const listEntries = (node, ancestorIds = []) =>
  SLOT_KEYS.flatMap(slotKey =>
    (node[slotKey] ?? []).flatMap((block, index) => [
      { block, ancestorIds, location: { parentId: node.id, slotKey, index } },
      ...listEntries(block, [...ancestorIds, block.id]),
    ]),
  );

export const findEntry = (design, blockId) =>
  listEntries(design).find(({ block }) => block.id === blockId);

export const listSubtreeIds = block => [
  block.id,
  ...listEntries(block).map(entry => entry.block.id),
];

export const getSlotBlocks = (design, { parentId, slotKey }) =>
  (parentId ? findEntry(design, parentId).block : design)[slotKey] ?? [];

/** @returns {'header' | 'blocks' | 'footer'} */
export const getSectionKey = (design, { parentId, slotKey }) =>
  parentId
    ? getSectionKey(design, findEntry(design, parentId).location)
    : slotKey;

export const offsetLocation = (location, offset) => ({
  ...location,
  index: location.index + offset,
});

/** Extracts the design of `template`. The API accepts missing and repeated block IDs, which are replaced. */
export const extractDesign = ({ pageSize, header, blocks, footer }) => {
  const usedIds = new Set();
  return mapDescendants({ pageSize, header, blocks, footer }, block => {
    const id = block.id && !usedIds.has(block.id) ? block.id : createId();
    usedIds.add(id);
    return { ...block, id };
  });
};

export const cloneBlock = block => ({
  ...mapSlots(block, blocks => blocks.map(cloneBlock)),
  id: createId(),
});

export const replaceBlock = (design, replacement) =>
  mapDescendants(design, block =>
    block.id === replacement.id ? replacement : block,
  );

export const removeBlock = (node, blockId) =>
  mapSlots(node, blocks =>
    blocks
      .filter(block => block.id !== blockId)
      .map(block => removeBlock(block, blockId)),
  );

export const insertBlock = (design, block, { parentId, slotKey, index }) => {
  const insertChild = parent => {
    const siblings = parent[slotKey] ?? [];
    return {
      ...parent,
      [slotKey]: [...siblings.slice(0, index), block, ...siblings.slice(index)],
    };
  };
  return parentId
    ? replaceBlock(design, insertChild(findEntry(design, parentId).block))
    : insertChild(design);
};

/** `location` refers to the design without the moved block. */
export const moveBlock = (design, blockId, location) =>
  insertBlock(
    removeBlock(design, blockId),
    findEntry(design, blockId).block,
    location,
  );
