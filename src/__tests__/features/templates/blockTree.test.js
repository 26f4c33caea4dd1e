import {
  buildOutline,
  findDropTarget,
  listDestinations,
} from '../../../features/templates/blockOutline';
import {
  cloneBlock,
  extractDesign,
  listEntries,
  listSubtreeIds,
  moveBlock,
  removeBlock,
} from '../../../features/templates/blockTree';

const buildText = id => ({ id, type: 'text', text: id });
const condition = {
  id: 'condition',
  type: 'condition',
  blocks: [buildText('then')],
  elseBlocks: [buildText('else')],
};
const design = {
  pageSize: 'a4',
  header: [],
  blocks: [buildText('first'), condition, buildText('last')],
  footer: [],
};

const listIds = node => listEntries(node).map(({ block }) => block.id);

const findDropLocation = (blockId, rowKey, fraction) => {
  const rows = buildOutline(design, () => true);
  const rowIndex = rows.findIndex(row => row.key === rowKey);
  return findDropTarget(design, rows, blockId, { rowIndex, fraction }).location;
};

describe('the block tree', () => {
  it('removes a block with its descendants', () => {
    expect(listIds(removeBlock(design, 'condition'))).toEqual([
      'first',
      'last',
    ]);
  });

  it('moves a block into an else branch', () => {
    const actual = moveBlock(design, 'first', {
      parentId: 'condition',
      slotKey: 'elseBlocks',
      index: 0,
    });

    expect(actual.blocks[0].elseBlocks).toEqual([
      buildText('first'),
      buildText('else'),
    ]);
  });

  it('gives a copy and its descendants new IDs', () => {
    const ids = [condition, cloneBlock(condition)].flatMap(listSubtreeIds);

    expect(new Set(ids).size).toBe(6);
  });

  it('replaces missing and repeated IDs of a stored template', () => {
    const actual = extractDesign({
      ...design,
      blocks: [buildText('a'), buildText('a'), buildText('')],
    });

    expect(new Set(listIds(actual).filter(Boolean)).size).toBe(3);
  });

  it('offers no destination inside the moved block', () => {
    const actual = listDestinations(design, 'condition');

    expect(actual.map(row => row.label)).toEqual(['Header', 'Page', 'Footer']);
  });
});

describe('findDropTarget', () => {
  it('drops into the header above the first row', () => {
    expect(findDropLocation('last', 'design/header', 0)).toEqual({
      slotKey: 'header',
      index: 0,
    });
  });

  it('drops into the first branch below an expanded condition', () => {
    expect(findDropLocation('last', 'condition', 1)).toEqual({
      parentId: 'condition',
      slotKey: 'blocks',
      index: 0,
    });
  });

  it('keeps a top-level block at its level after nested blocks', () => {
    expect(findDropLocation('first', 'else', 1)).toEqual({
      slotKey: 'blocks',
      index: 1,
    });
  });

  it('keeps a nested block at its level after nested blocks', () => {
    expect(findDropLocation('then', 'else', 1)).toEqual({
      parentId: 'condition',
      slotKey: 'elseBlocks',
      index: 1,
    });
  });

  it('does not move a block that is dropped on its own descendant', () => {
    expect(findDropLocation('condition', 'then', 1)).toEqual({
      slotKey: 'blocks',
      index: 1,
    });
  });
});
