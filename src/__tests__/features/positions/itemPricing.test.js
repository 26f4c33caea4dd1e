import { buildProduct } from '../../../features/catalog/productRules';
import {
  applyQuantity,
  buildCatalogItem,
  buildPurchaseContext,
  compareWithCurrentPrices,
  convertToPurchaseItem,
  convertToSalesItem,
} from '../../../features/positions/itemPricing';
import { buildLine } from '../../utils/documentFixtures';

const PRODUCTS = {
  primer: buildProduct({
    id: 'primer',
    sellPrice: '8',
    sellUnit: 'l',
    sellMin: '5',
    sellMultiple: '5',
    buyPrice: '50',
    buyUnit: 'can',
    buyMultiple: '2',
    unitFactor: '10',
    discountTiers: [{ minQty: '10', percent: '5' }],
  }),
  service: buildProduct({
    id: 'service',
    kind: 'service',
    sellPrice: '20',
    sellUnit: 'm²',
  }),
  bundle: buildProduct({
    id: 'bundle',
    kind: 'bundle',
    sellUnit: 'm²',
    bundleItems: [{ productId: 'primer', qtyPerUnit: '0.5' }],
  }),
};
const context = { getProduct: id => PRODUCTS[id] };

const buildPrimerItem = fields => ({
  ...buildCatalogItem('primer', context, { defaultVatRate: '19' }),
  ...fields,
});

describe('buildCatalogItem', () => {
  it('starts at the minimum quantity, with the cost per sell unit', () => {
    expect(buildPrimerItem()).toMatchObject({
      qty: '5',
      unitPrice: '8',
      unitCost: '5',
    });
  });

  it('uses the supplier terms in a purchase context', () => {
    expect(
      buildCatalogItem('primer', buildPurchaseContext(context), {}),
    ).toMatchObject({ qty: '2', unit: 'can', unitPrice: '50' });
  });
});

describe('applyQuantity', () => {
  it('keeps the labor share that was entered on a service', () => {
    const item = {
      ...buildCatalogItem('service', context, {}),
      unitPrice: '10',
      unitLaborPrice: '7',
    };

    expect(applyQuantity(item, '2', context)).toMatchObject({
      unitPrice: '20',
      unitLaborPrice: '14',
    });
  });

  it('chooses the tier from the rounded quantity', () => {
    expect(applyQuantity(buildPrimerItem(), '7', context)).toMatchObject({
      qty: '10',
      discountPct: '5',
    });
  });

  it('keeps a manual price and discount', () => {
    const manual = {
      unitPrice: '7',
      discountPct: '2',
      isPriceManual: true,
      isDiscountManual: true,
    };

    expect(applyQuantity(buildPrimerItem(manual), '10', context)).toMatchObject(
      manual,
    );
  });

  it('keeps the stored price and cost of a bundle line', () => {
    const stored = { unitPrice: '3', unitCost: '1' };
    const item = { ...buildCatalogItem('bundle', context, {}), ...stored };

    expect(applyQuantity(item, '20', context)).toMatchObject(stored);
  });

  it.each([
    ['a line in another unit', { unit: 'kg' }],
    ['tracked time', { timeEntryIds: ['entry'] }],
    ['a share of another line', { sourcePositionId: 'source' }],
  ])('does not round %s', (_name, fields) => {
    expect(applyQuantity(buildPrimerItem(fields), '7', context).qty).toBe('7');
  });
});

describe('convertToPurchaseItem', () => {
  it('converts a catalog line to the purchase unit and price', () => {
    expect(
      convertToPurchaseItem(
        buildPrimerItem({ qty: '25', discountPct: '5' }),
        context,
      ),
    ).toMatchObject({
      qty: '4',
      unit: 'can',
      unitPrice: '50',
      discountPct: '0',
    });
  });

  it('removes the sales price of a free line', () => {
    expect(convertToPurchaseItem(buildLine(), context).unitPrice).toBe('0');
  });
});

describe('convertToSalesItem', () => {
  it('converts a catalog line to the sales unit and price', () => {
    const item = buildPrimerItem({ qty: '2', unit: 'can', unitPrice: '50' });

    expect(convertToSalesItem(item, context)).toMatchObject({
      qty: '20',
      unit: 'l',
      unitPrice: '8',
    });
  });
});

describe('compareWithCurrentPrices', () => {
  it('counts only catalog lines whose automatic price differs', () => {
    const positions = [
      buildPrimerItem({ unitPrice: '8.00' }),
      buildPrimerItem({ unitPrice: '7' }),
      buildPrimerItem({ unitPrice: '7', isPriceManual: true }),
      buildLine(),
    ];

    expect(compareWithCurrentPrices(positions, context).changedCount).toBe(1);
  });

  it('protects a kept price from a later quantity edit', () => {
    const { kept } = compareWithCurrentPrices(
      [buildPrimerItem({ unitPrice: '7' })],
      context,
    );

    expect(applyQuantity(kept[0], '20', context).unitPrice).toBe('7');
  });
});
