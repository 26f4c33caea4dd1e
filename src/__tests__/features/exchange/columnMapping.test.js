import {
  assignField,
  listSeparatorOptions,
} from '../../../features/exchange/columnMapping';

describe('assignField', () => {
  const columns = [{ field: 'name' }, { field: 'techData' }];

  it('ignores the column that had the field before', () => {
    const field = { key: 'name', isRepeatable: false };

    expect(assignField(columns, 1, field)).toEqual([
      { field: 'ignore' },
      { field: 'name' },
    ]);
  });

  it('keeps the other columns of a repeatable field', () => {
    const field = { key: 'techData', isRepeatable: true };

    expect(assignField(columns, 0, field)).toEqual([
      { field: 'techData' },
      { field: 'techData' },
    ]);
  });
});

describe('listSeparatorOptions', () => {
  it.each([
    ['1,234', { '.': '1234', ',': 'About 1' }],
    ['€ 12.900', { ',': '12900', '.': 'About 13' }],
  ])('labels both readings of %s', (text, expected) => {
    const entries = listSeparatorOptions(text).map(({ value, label }) => [
      value,
      label,
    ]);

    expect(Object.fromEntries(entries)).toEqual(expected);
  });
});
