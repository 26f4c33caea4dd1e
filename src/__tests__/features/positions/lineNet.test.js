import Big from 'big.js';
import fc from 'fast-check';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { roundAmount } from '../../../utils/decimal';

const decimals = fc
  .tuple(fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer()), fc.nat(6))
  .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed(scale));

it('equals the result of big.js for any decimals', () => {
  const lines = fc.record({
    qty: decimals,
    unitPrice: decimals,
    discountPct: decimals,
  });

  fc.assert(
    fc.property(lines, line => {
      const expected = roundAmount(
        new Big(100)
          .minus(line.discountPct)
          .times('0.01')
          .times(line.qty)
          .times(line.unitPrice),
      );
      expect(calculateLineNet(line)).toBe(expected.toFixed(2));
    }),
    { numRuns: 1000 },
  );
});

it.each([
  ['0.5', '0.01'],
  ['-0.5', '-0.01'],
  ['0.49', '0.00'],
  ['-0.49', '0.00'],
])('rounds %s cents to %s', (qty, expected) => {
  expect(calculateLineNet({ qty, unitPrice: '0.01' })).toBe(expected);
});

it('accepts numbers and Big values', () => {
  expect(calculateLineNet({ qty: new Big('1e-7'), unitPrice: 25e6 })).toBe(
    '2.50',
  );
});
