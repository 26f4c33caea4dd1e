import {
  buildOutline,
  filterVisibleRows,
} from '../../../features/positions/outline';
import {
  buildGroup,
  buildTextLine,
} from '../../../features/positions/positionBuilders';
import { buildLine } from '../../utils/documentFixtures';

const positions = [
  buildLine({ id: 'loose', sort: 1, unitPrice: '5' }),
  buildLine({ id: 'walls', parentId: 'lot', sort: 1, unitPrice: '100' }),
  buildTextLine({ id: 'note', parentId: 'lot', sort: 0 }),
  buildLine({ id: 'optional', parentId: 'lot', sort: 2, isOptional: true }),
  buildLine({ id: 'tape', parentId: 'trade', sort: 1, unitPrice: '20' }),
  buildGroup({ id: 'lot', kind: 'lot', parentId: 'trade', sort: 0 }),
  buildGroup({ id: 'trade', kind: 'trade', sort: 0 }),
];

describe('buildOutline', () => {
  it('numbers rows depth first, skipping text lines', () => {
    expect(
      buildOutline(positions).map(row => [row.position.id, row.number]),
    ).toEqual([
      ['trade', '1'],
      ['lot', '1.1'],
      ['note', ''],
      ['walls', '1.1.1'],
      ['optional', '1.1.2'],
      ['tape', '1.2'],
      ['loose', '2'],
    ]);
  });

  it('sums billable descendants into each group', () => {
    const [trade, lot] = buildOutline(positions);

    expect([trade.netCents, lot.netCents].map(Number)).toEqual([12000, 10000]);
  });

  it('totals a tree 20,000 levels deep', () => {
    const groups = Array.from({ length: 19999 }, (_, index) =>
      buildGroup({
        id: `group-${index}`,
        parentId: index === 0 ? null : `group-${index - 1}`,
      }),
    );

    const [root] = buildOutline([
      ...groups,
      buildLine({ parentId: 'group-19998' }),
    ]);

    expect(Number(root.netCents)).toBe(100000);
  });
});

describe('filterVisibleRows', () => {
  it('omits the descendants of a collapsed group', () => {
    const rows = filterVisibleRows(buildOutline(positions), new Set(['lot']));

    expect(rows.map(row => row.position.id)).toEqual([
      'trade',
      'lot',
      'tape',
      'loose',
    ]);
  });
});
