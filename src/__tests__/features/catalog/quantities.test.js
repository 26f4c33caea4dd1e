import { createFormat } from '../../../context/FormatContext';
import { buildProduct } from '../../../features/catalog/productRules';
import {
  calculatePurchaseQuantity,
  explainQuantityRounding,
  roundSalesQuantity,
} from '../../../features/catalog/quantities';

describe('roundSalesQuantity', () => {
  it.each([
    ['keeps any quantity without limits', {}, '7.25', '7.25'],
    ['raises a quantity to the minimum', { sellMin: '5' }, '2', '5'],
    [
      'raises a quantity to the next multiple',
      { sellMin: '5', sellMultiple: '5' },
      '7',
      '10',
    ],
    ['keeps an exact multiple', { sellMultiple: '5' }, '15', '15'],
    [
      'applies the minimum before the multiple',
      { sellMin: '5', sellMultiple: '4' },
      '1',
      '8',
    ],
    [
      'rounds up to a fractional multiple',
      { sellMultiple: '0.25' },
      '1.01',
      '1.25',
    ],
    [
      'keeps an exact fractional multiple',
      { sellMultiple: '0.7' },
      '2.1',
      '2.1',
    ],
    [
      'keeps a negative quantity',
      { sellMin: '5', sellMultiple: '5' },
      '-2',
      '-2',
    ],
  ])('%s', (_name, limits, qty, expected) => {
    expect(roundSalesQuantity(buildProduct(limits), qty)).toBe(expected);
  });
});

describe('explainQuantityRounding', () => {
  const product = buildProduct({
    sellMin: '5',
    sellMultiple: '5',
    sellUnit: 'l',
  });

  it.each([
    ['2', 'Raised to 5 l, the minimum quantity.'],
    ['7', 'Rounded up to 10 l. Sold in multiples of 5 l.'],
    ['10', undefined],
  ])('returns the notice for %s', (qty, expected) => {
    expect(
      explainQuantityRounding(product, qty, createFormat('en-IE', 'EUR')),
    ).toBe(expected);
  });
});

describe('calculatePurchaseQuantity', () => {
  it.each([
    ['divides by the unit factor', { unitFactor: '10' }, '25', '2.5'],
    [
      'rounds up to the buy multiple',
      { unitFactor: '12.5', buyMultiple: '1' },
      '26',
      '3',
    ],
    [
      'keeps an exact multiple',
      { unitFactor: '0.3', buyMultiple: '1' },
      '2.1',
      '7',
    ],
    [
      'applies the minimum before the multiple',
      { unitFactor: '10', buyMin: '5', buyMultiple: '4' },
      '10',
      '8',
    ],
    ['never orders less than is sold', { unitFactor: '3' }, '10', '3.3334'],
  ])('%s', (_name, fields, sellQty, expected) => {
    expect(calculatePurchaseQuantity(buildProduct(fields), sellQty)).toBe(
      expected,
    );
  });
});
