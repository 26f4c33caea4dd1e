import {
  findRepeatedNumber,
  formatNextNumber,
} from '../../../features/numberRanges/numberRangeRules';

const TODAY = '2027-01-09';

const buildRange = fields => ({
  prefix: 'INV-',
  includesYear: false,
  width: 4,
  nextValue: 7,
  ...fields,
});

describe('formatNextNumber', () => {
  it.each([
    [{}, 'INV-0007'],
    [{ includesYear: true }, 'INV-2027-0007'],
    [{ nextValue: 123456 }, 'INV-123456'],
  ])('formats %j as %s', (fields, expected) => {
    expect(formatNextNumber(buildRange(fields), TODAY)).toBe(expected);
  });
});

describe('findRepeatedNumber', () => {
  const documents = ['INV-0006', 'INV-0008', 'INV-0007', null].map(number => ({
    number,
  }));

  it('returns the highest number that the range would reach again', () => {
    expect(findRepeatedNumber(buildRange(), documents, TODAY)).toBe('INV-0008');
  });

  it.each([
    { nextValue: 9 },
    { prefix: 'RE-' },
    { width: 5 },
    { includesYear: true },
  ])('returns undefined with %j', fields => {
    expect(
      findRepeatedNumber(buildRange(fields), documents, TODAY),
    ).toBeUndefined();
  });

  it('ignores the letter case of the prefix', () => {
    expect(
      findRepeatedNumber(buildRange({ prefix: 'inv-' }), documents, TODAY),
    ).toBe('INV-0008');
  });

  it('lets a range with the year restart in a new year', () => {
    const range = buildRange({ includesYear: true, nextValue: 1 });
    expect(
      findRepeatedNumber(range, [{ number: 'INV-2026-0040' }], TODAY),
    ).toBeUndefined();
  });
});
