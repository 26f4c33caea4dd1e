import totalsCases from '../../../../testdata/totals.json';
import { calculateTotals } from '../../../features/documents/totals';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { buildItem } from '../../../features/positions/positionBuilders';
import { buildLine } from '../../utils/documentFixtures';

describe('calculateTotals', () => {
  it.each(totalsCases)('$name', ({ input, expected }) => {
    const positions = input.lines.map(buildItem);

    expect({
      ...calculateTotals({ ...input, positions }),
      lineNets: positions.map(calculateLineNet),
    }).toEqual(expected);
  });

  it('applies the default rate to a line without vatRate', () => {
    const positions = [buildLine({ vatRate: null })];

    expect(calculateTotals({ positions }, '7').vatTotal).toBe('70.00');
  });

  it('ignores a fixed price while the computed total is zero', () => {
    expect(
      calculateTotals({ positions: [], fixedPrice: '500' }).grossTotal,
    ).toBe('0.00');
  });
});
