import { buildOutline } from '../../../features/positions/outline';
import { buildGroup } from '../../../features/positions/positionBuilders';
import {
  removeSubtree,
  revertPositions,
  upsertPosition,
} from '../../../features/positions/positionTree';
import { buildLine } from '../../utils/documentFixtures';

const group = buildGroup({ id: 'group' });
const child = buildLine({ id: 'child', parentId: 'group' });
const loose = buildLine({ id: 'loose', sort: 1 });
const positions = [group, child, loose];

const formatOutline = tree =>
  buildOutline(tree).map(row => `${row.number} ${row.position.id}`);

describe('upsertPosition', () => {
  it('appends a new position to its parent', () => {
    const actual = upsertPosition(
      positions,
      buildLine({ id: 'new', parentId: 'group' }),
    );

    expect(formatOutline(actual)).toEqual([
      '1 group',
      '1.1 child',
      '1.2 new',
      '2 loose',
    ]);
  });

  it('moves a position to the end of its new parent', () => {
    const actual = upsertPosition(positions, { ...child, parentId: null });

    expect(formatOutline(actual)).toEqual(['1 group', '2 loose', '3 child']);
  });

  it('keeps the identity of unchanged positions', () => {
    expect(upsertPosition(positions, { ...child, qty: '2' })[2]).toBe(loose);
  });
});

describe('removeSubtree', () => {
  it('removes a group with its descendants', () => {
    expect(removeSubtree(positions, 'group')).toEqual([loose]);
  });
});

describe('revertPositions', () => {
  it('keeps a position that was added concurrently', () => {
    const after = removeSubtree(positions, 'group');
    const current = upsertPosition(after, buildLine({ id: 'remote' }));

    const actual = revertPositions(current, { before: positions, after });

    expect(formatOutline(actual)).toEqual([
      '1 group',
      '1.1 child',
      '2 loose',
      '3 remote',
    ]);
  });

  it('moves a concurrently added child of a reverted group to the top level', () => {
    const actual = revertPositions([group, child], {
      before: [],
      after: [group],
    });

    expect(formatOutline(actual)).toEqual(['1 child']);
  });
});
