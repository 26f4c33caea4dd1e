import Big from 'big.js';
import { countDecimals, toDecimal } from '../../utils/decimal';

/** The units of a result, by their name in the API. */
export const UNITS = {
  m2: { symbol: 'm²', label: 'Area', decimals: 2 },
  m: { symbol: 'm', label: 'Length', decimals: 2 },
  m3: { symbol: 'm³', label: 'Volume', decimals: 3 },
};

const UNITS_BY_LINE_UNIT = new Map([
  ...['m²', 'm2', 'qm', 'sqm'].map(name => [name, 'm2']),
  ...['m', 'lm', 'lfm'].map(name => [name, 'm']),
  ...['m³', 'm3', 'cbm'].map(name => [name, 'm3']),
]);

/** Maps the free-text unit of a document line to a key of UNITS, or undefined. */
export const parseLineUnit = text =>
  UNITS_BY_LINE_UNIT.get(text?.trim().toLowerCase());

export const roundResult = (value, unit) =>
  value.round(UNITS[unit].decimals, Big.roundHalfUp);

/** Formats a number in a stored formula: a decimal point and at least two decimals. */
export const formatOperand = value =>
  toDecimal(value).toFixed(Math.max(2, countDecimals(value)));

export const prefixCount = (count, formula) =>
  count === 1 ? formula : `${count} × ${formula}`;
