import fc from 'fast-check';
import { createFormat } from '../../context/FormatContext';
import { toDecimal } from '../../utils/decimal';

describe('parseDecimal', () => {
  it.each([
    ['en-GB', '12,5', '12.5'],
    ['de-DE', '12.5', '12.5'],
    ['en-GB', '1,190', '1190'],
    ['de-DE', '1,190', '1.19'],
    ['en-GB', '1.190', '1.19'],
    ['de-DE', '1.190', '1190'],
    ['en-GB', '0,125', '0.125'],
    ['en-GB', '1.234,56', '1234.56'],
    ['de-CH', '1’234.50', '1234.5'],
    ['en-GB', ',5', '0.5'],
    ['en-GB', '12.', '12'],
    ['en-GB', '−3', '-3'],
    ['en-GB', '-0', '0'],
  ])('in %s parses %j as %s', (locale, text, expected) => {
    expect(createFormat(locale).parseDecimal(text)).toBe(expected);
  });

  it.each(['', '-', '.', '1e3', '1.2.3', '12 5', '1,234,5', 'abc'])(
    'rejects %j',
    text => {
      expect(createFormat().parseDecimal(text)).toBeNull();
    },
  );

  it.each(['en-GB', 'en-IN', 'en-ZA', 'de-DE', 'de-AT', 'de-CH'])(
    'in %s reads back every formatted quantity',
    locale => {
      const { formatQuantity, parseDecimal } = createFormat(locale);
      fc.assert(
        fc.property(
          fc.integer(),
          fc.integer({ min: 0, max: 4 }),
          (digits, decimalCount) => {
            const expected = toDecimal(digits)
              .div(10 ** decimalCount)
              .toFixed();
            expect(parseDecimal(formatQuantity(expected))).toBe(expected);
          },
        ),
      );
    },
  );
});

describe('formatMoney', () => {
  it.each([
    ['en-GB', '1234567.89', '€1,234,567.89'],
    ['de-DE', '1190', '1.190,00\u00a0€'],
    ['en-GB', '10.025', '€10.03'],
    ['en-GB', '-10.025', '−€10.03'],
    ['en-GB', '-0.001', '€0.00'],
  ])('in %s formats %s as %s', (locale, amount, expected) => {
    expect(createFormat(locale, 'EUR').formatMoney(amount)).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09', 'today'],
    ['2027-01-08', 'yesterday'],
    ['2027-02-08', '8 Feb'],
    ['2026-12-21', '21 Dec 2026'],
    [null, ''],
  ])('formats %s as %j', (date, expected) => {
    expect(createFormat().formatRelativeDate(date, '2027-01-09')).toBe(
      expected,
    );
  });
});
