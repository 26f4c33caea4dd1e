import bundleCases from '../../../../testdata/bundles.json';
import { createFormat } from '../../../context/FormatContext';
import { findEnclosingBundles } from '../../../features/catalog/bundleRules';
import {
  calculateMargin,
  calculateUnitPricing,
  choosePrice,
  explainPrice,
} from '../../../features/catalog/pricing';
import { buildProduct } from '../../../features/catalog/productRules';

const buildBundle = (id, qtyById) =>
  buildProduct({
    id,
    kind: 'bundle',
    bundleItems: Object.entries(qtyById).map(([productId, qtyPerUnit]) => ({
      productId,
      qtyPerUnit,
    })),
  });

const buildPriceList = (priceById, name = 'Trade') => ({
  name,
  entries: Object.entries(priceById).map(([productId, price]) => ({
    productId,
    price,
  })),
});

const buildContext = (products, priceLists) => ({
  getProduct: id => products.find(product => product.id === id),
  priceLists,
});

const tape = buildProduct({
  id: 'tape',
  sellPrice: '2',
  sellUnit: 'm',
  discountTiers: [
    { minQty: '50', percent: '10' },
    { minQty: '10', percent: '5' },
  ],
});
const paint = buildProduct({ id: 'paint', sellPrice: '10' });
const painter = buildProduct({ id: 'painter', kind: 'labor', sellPrice: '60' });
const wall = buildBundle('wall', { paint: '0.5', painter: '0.25' });
const room = buildBundle('room', { wall: '40', paint: '2' });
const products = [tape, paint, painter, wall, room];

describe('choosePrice', () => {
  it('uses the catalog price if no list has the product', () => {
    const context = buildContext(products, [buildPriceList({ paint: '9' })]);

    expect(choosePrice(tape, '1', context).unitPrice).toBe('2');
  });

  it.each(['1.8', '2.5', '0'])(
    'prefers the list price %s to the catalog price',
    price => {
      const context = buildContext(products, [buildPriceList({ tape: price })]);

      expect(choosePrice(tape, '1', context).unitPrice).toBe(price);
    },
  );

  it('takes the lowest price of several lists', () => {
    const context = buildContext(products, [
      buildPriceList({ paint: '11' }),
      buildPriceList({ paint: '9' }, 'Schools'),
    ]);

    expect(choosePrice(paint, '1', context)).toMatchObject({
      unitPrice: '9',
      priceListName: 'Schools',
    });
  });

  it('applies the tier to the list price', () => {
    const context = buildContext(products, [buildPriceList({ tape: '1.8' })]);

    expect(choosePrice(tape, '60', context)).toMatchObject({
      unitPrice: '1.8',
      discountPct: '10',
    });
  });

  it.each([
    ['9.9999', '0'],
    ['10', '5'],
    ['49.9999', '5'],
    ['50', '10'],
    ['60', '10'],
  ])('discounts a quantity of %s by %s percent', (qty, expected) => {
    expect(choosePrice(tape, qty, buildContext(products)).discountPct).toBe(
      expected,
    );
  });

  it('explains the list and the tier', () => {
    const price = choosePrice(
      tape,
      '60',
      buildContext(products, [buildPriceList({ tape: '1.8' })]),
    );

    expect(explainPrice(tape, price, createFormat('en-IE', 'EUR'))).toBe(
      'Price list “Trade” · 10% off from 50 m',
    );
  });
});

describe('bundles', () => {
  it.each(bundleCases)('$name', testCase => {
    const context = buildContext(
      testCase.products.map(({ key, components, ...fields }) =>
        components
          ? buildBundle(key, components)
          : buildProduct({ id: key, ...fields }),
      ),
    );

    expect(
      calculateUnitPricing(context.getProduct('bundle'), context),
    ).toMatchObject(testCase.expected);
  });

  it('ignores the stored price of a bundle with components', () => {
    expect(
      calculateUnitPricing({ ...wall, sellPrice: '1' }, buildContext(products))
        .unitPrice,
    ).toBe('20');
  });

  it('keeps the stored price of a bundle without components', () => {
    const bundle = buildProduct({ kind: 'bundle', sellPrice: '99' });

    expect(calculateUnitPricing(bundle, buildContext([])).unitPrice).toBe('99');
  });

  it('sums the labor of nested bundles', () => {
    expect(
      calculateUnitPricing(room, buildContext(products)).unitLaborPrice,
    ).toBe('600');
  });

  it('expands nested bundles to one component for each product', () => {
    expect(
      calculateUnitPricing(room, buildContext(products)).components,
    ).toMatchObject([
      { productId: 'paint', qtyPerUnit: '22' },
      { productId: 'painter', qtyPerUnit: '10' },
    ]);
  });

  it('uses the list prices of components', () => {
    const context = buildContext(products, [buildPriceList({ painter: '52' })]);

    expect(calculateUnitPricing(wall, context)).toMatchObject({
      unitPrice: '18',
      unitLaborPrice: '13',
    });
  });

  it('keeps the labor share under a list price for the bundle', () => {
    const context = buildContext(products, [buildPriceList({ wall: '16' })]);

    expect(calculateUnitPricing(wall, context)).toMatchObject({
      unitPrice: '16',
      unitLaborPrice: '12',
    });
  });

  it('ignores a component that closes a cycle', () => {
    const cyclicWall = buildBundle('wall', { paint: '1', room: '1' });

    expect(
      calculateUnitPricing(room, buildContext([paint, cyclicWall, room]))
        .unitPrice,
    ).toBe('420');
  });

  it('finds the bundles that contain a product indirectly', () => {
    expect(findEnclosingBundles(products, 'painter')).toEqual([wall, room]);
  });
});

describe('calculateMargin', () => {
  it.each([
    ['8.5', '5.2', { amount: '3.3', percent: '38.8' }],
    ['4', '5', { amount: '-1', percent: '-25' }],
    ['0', '5', { amount: '-5', percent: undefined }],
  ])(
    'compares a price of %s with a cost of %s',
    (unitPrice, unitCost, expected) => {
      expect(calculateMargin({ unitPrice, unitCost })).toEqual(expected);
    },
  );
});
