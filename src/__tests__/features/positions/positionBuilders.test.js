import { buildProduct } from '../../../features/catalog/productRules';
import {
  applyItemInput,
  buildProductItem,
} from '../../../features/positions/positionBuilders';
import { buildLine } from '../../utils/documentFixtures';

describe('buildProductItem', () => {
  it('converts the purchase price to a cost per sell unit', () => {
    expect(
      buildProductItem(buildProduct({ buyPrice: '50', unitFactor: '12' }))
        .unitCost,
    ).toBe('4.1667');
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
