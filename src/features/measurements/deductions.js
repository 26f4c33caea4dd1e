import isEqual from 'fast-deep-equal';
import { ZERO, toDecimal, toDecimalString } from '../../utils/decimal';
import { formatOperand, prefixCount, roundResult } from './units';

export const DOOR = {
  label: 'Door',
  dims: { width: '1', height: '2' },
  count: 1,
};
export const WINDOW = {
  label: 'Window',
  dims: { width: '1.2', height: '1.25' },
  count: 1,
};

/** By unit: the dimensions whose product is a deduction's size, and the one that states the size directly. */
export const DEDUCTION_DIMENSIONS = {
  m: { factorNames: ['width'], sizeName: 'width' },
  m2: { factorNames: ['width', 'height'], sizeName: 'area' },
  m3: { factorNames: ['width', 'height', 'depth'], sizeName: 'volume' },
};

/** Appends `preset`, or raises the count of a row that equals it. */
export const addDeductionPreset = (rows, preset) => {
  const match = rows.find(
    row => row.label === preset.label && isEqual(row.dims, preset.dims),
  );
  return match
    ? rows.map(row => (row === match ? { ...row, count: row.count + 1 } : row))
    : [...rows, preset];
};

/**
 * Returns null if the row has no size in `unit`, as for a door in a volume.
 * `ignoredOpeningArea` is compared with a single opening, whatever the count.
 *
 * @returns {import('../../services/api/schema').MeasurementDeductionRow | null}
 */
export const calculateDeduction = (
  { label, dims, count },
  unit,
  ignoredOpeningArea = '0',
) => {
  const { factorNames, sizeName } = DEDUCTION_DIMENSIONS[unit];
  const factors = (dims[sizeName] ? [sizeName] : factorNames).map(
    name => dims[name],
  );
  if (!factors.every(Boolean)) {
    return null;
  }
  const size = factors.reduce(
    (product, factor) => product.times(factor),
    toDecimal(1),
  );
  const isIgnored = unit === 'm2' && size.lte(ignoredOpeningArea);
  return {
    label,
    dims,
    count,
    calculation: prefixCount(count, factors.map(formatOperand).join(' × ')),
    isIgnored,
    amount: toDecimalString(
      isIgnored ? ZERO : roundResult(size.times(count), unit),
    ),
  };
};
