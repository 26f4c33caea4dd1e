import {
  applyItemInput,
  applyMeasurement,
} from '../../../features/positions/positionBuilders';
import { buildLine } from '../../utils/documentFixtures';

describe('applyMeasurement', () => {
  const measurement = { qty: '13', unit: 'm²', description: '5 × 3 − 2' };

  it.each([
    ['m²', { qty: '13', unit: 'm²' }],
    ['qm', { qty: '13', unit: 'qm' }],
    ['', { qty: '13', unit: 'm²' }],
    ['l', { qty: '1', unit: 'l' }],
  ])('gives an item in "%s" %j', (unit, expected) => {
    expect(applyMeasurement(buildLine({ unit }), measurement)).toMatchObject(
      expected,
    );
  });
});

describe('applyItemInput', () => {
  it('marks only the changed value as manual', () => {
    const item = applyItemInput(buildLine(), {
      unitPrice: '1000.00',
      discountPct: '5',
    });

    expect([item.isPriceManual, item.isDiscountManual]).toEqual([
      undefined,
      true,
    ]);
  });

  it('keeps the labor share when the price changes', () => {
    const item = applyItemInput(buildLine({ unitLaborPrice: '600' }), {
      unitPrice: '500',
      discountPct: '0',
    });

    expect(item.unitLaborPrice).toBe('300');
  });
});
