import { calculateCosts } from '../../../features/positions/costs';
import { buildOutline } from '../../../features/positions/outline';
import { buildGroup } from '../../../features/positions/positionBuilders';
import { buildLine } from '../../utils/documentFixtures';

const rows = buildOutline([
  buildGroup({ id: 'outer' }),
  buildGroup({ id: 'inner', parentId: 'outer' }),
  buildLine({ parentId: 'inner', qty: '2', unitCost: '300' }),
  buildLine({ parentId: 'inner', unitCost: '999', isOptional: true }),
  buildLine({ unitCost: '100' }),
  buildLine(),
]);

describe('calculateCosts', () => {
  it('sums nested groups without their optional lines', () => {
    expect(calculateCosts(rows, '0').getRowCost('outer')).toBe('600.00');
  });

  it('applies a fixed price adjustment to the net total only', () => {
    expect(calculateCosts(rows, '-500')).toMatchObject({
      net: '3500',
      cost: '700.00',
    });
  });

  it('counts the lines without a cost', () => {
    expect(calculateCosts(rows, '0').missingCostCount).toBe(1);
  });
});
