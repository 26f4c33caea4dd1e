/** @typedef {import('../../services/api/schema').ImportColumn} ImportColumn */

export const IGNORED_FIELD = {
  key: 'ignore',
  label: 'Not imported',
  isRepeatable: true,
};

/**
 * Maps a column to `field`. Unless that is repeatable, its previous column is ignored.
 *
 * @param {ImportColumn[]} columns
 */
export const assignField = (columns, columnIndex, field) =>
  columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field: field.key };
    }
    return column.field === field.key && !field.isRepeatable
      ? { ...column, field: IGNORED_FIELD.key }
      : column;
  });

export const assignDecimalSeparator = (
  columns,
  columnIndex,
  decimalSeparator,
) =>
  columns.map((column, index) =>
    index === columnIndex ? { ...column, decimalSeparator } : column,
  );

export const encodeMapping = columns =>
  JSON.stringify(
    columns.map(({ field, decimalSeparator }) => ({ field, decimalSeparator })),
  );

/** Returns the two readings of a value such as "1,234", as options whose value is the decimal separator. */
export const listSeparatorOptions = ambiguousValue => {
  const [, integer, separator, fraction] = /(\d+)([.,])(\d{3})/.exec(
    ambiguousValue,
  );
  const roundedValue = Math.round(Number(`${integer}.${fraction}`));
  return [
    { value: separator === ',' ? '.' : ',', label: integer + fraction },
    { value: separator, label: `About ${roundedValue}` },
  ];
};
