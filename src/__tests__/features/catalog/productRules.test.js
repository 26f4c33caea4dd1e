import {
  buildProduct,
  findProductByNumber,
  suggestProductNumber,
} from '../../../features/catalog/productRules';

const buildProducts = (...numbers) =>
  numbers.map(number => buildProduct({ number }));

describe('suggestProductNumber', () => {
  it('starts at 1 for each kind', () => {
    expect(suggestProductNumber(buildProducts('P-0007'), 'service')).toBe(
      'S-0001',
    );
  });

  it('continues after the highest number, ignoring letter case', () => {
    expect(
      suggestProductNumber(buildProducts('p-0041', 'P-0007'), 'material'),
    ).toBe('P-0042');
  });

  it('ignores numbers in another format', () => {
    expect(
      suggestProductNumber(buildProducts('P-12-A', '4002381', ''), 'material'),
    ).toBe('P-0001');
  });
});

it('finds a product by number, ignoring letter case and surrounding spaces', () => {
  const products = buildProducts('A-1', 'B-2');
  expect(findProductByNumber(products, ' b-2 ')).toBe(products[1]);
});
