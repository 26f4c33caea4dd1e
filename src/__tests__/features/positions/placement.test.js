import { buildOutline } from '../../../features/positions/outline';
import {
  findStepDestination,
  insertCopies,
  moveSubtree,
} from '../../../features/positions/placement';
import { extractSubtree } from '../../../features/positions/positionTree';
import { TREE } from '../../utils/positionFixtures';

const describeTree = positions =>
  buildOutline(positions)
    .map(row => `${row.number}:${row.position.text}`)
    .join(' ');

describe('moveSubtree', () => {
  it.each([
    ['a1', 'after', 'a2', '1:A 1.1:a2 1.2:a1 2:B 2.1:b1 3:C'],
    ['a1', 'before', 'b1', '1:A 1.1:a2 2:B 2.1:a1 2.2:b1 3:C'],
    ['a1', 'lastChild', 'C', '1:A 1.1:a2 2:B 2.1:b1 3:C 3.1:a1'],
    ['a1', 'lastChild', null, '1:A 1.1:a2 2:B 2.1:b1 3:C 4:a1'],
    ['B', 'firstChild', 'A', '1:A 1.1:B 1.1.1:b1 1.2:a1 1.3:a2 2:C'],
  ])('moves %s %s %s', (rootId, placement, anchorId, expected) => {
    expect(
      describeTree(moveSubtree(TREE, rootId, { anchorId, placement })),
    ).toBe(expected);
  });

  it('ignores a move of a group into itself', () => {
    expect(moveSubtree(TREE, 'A', { anchorId: 'a1', placement: 'after' })).toBe(
      TREE,
    );
  });

  it('returns the same list when the order stays the same', () => {
    expect(
      moveSubtree(TREE, 'a1', { anchorId: 'a2', placement: 'before' }),
    ).toBe(TREE);
  });
});

describe('insertCopies', () => {
  it('inserts a subtree into its own original', () => {
    const positions = insertCopies(TREE, extractSubtree(TREE, 'B'), {
      anchorId: 'b1',
      placement: 'before',
    });

    expect(describeTree(positions)).toBe(
      '1:A 1.1:a1 1.2:a2 2:B 2.1:B 2.1.1:b1 2.2:b1 3:C',
    );
  });

  it('appends to the top level when the anchor is gone', () => {
    const positions = insertCopies(TREE, extractSubtree(TREE, 'b1'), {
      anchorId: 'deleted',
      placement: 'after',
    });

    expect(describeTree(positions)).toMatch(/3:C 4:b1$/);
  });
});

describe('findStepDestination', () => {
  it.each([
    ['a2', 'before', 'a1'],
    ['a1', 'before', 'A'],
    ['a2', 'after', 'A'],
    ['A', 'before', undefined],
  ])('moves %s %s %s', (id, placement, expected) => {
    const position = TREE.find(other => other.id === id);

    expect(findStepDestination(TREE, position, placement)?.anchorId).toBe(
      expected,
    );
  });
});
