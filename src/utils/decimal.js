import Big from 'big.js';

export const AMOUNT_DECIMALS = 2;
export const QUANTITY_DECIMALS = 4;
export const ZERO = new Big(0);

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Reports whether `value` is a decimal string in the API's notation. */
export const isDecimal = value =>
  typeof value === 'string' && DECIMAL_PATTERN.test(value);

/** Throws if `value` is not a number, a decimal string or a Big. */
export const toDecimal = value => new Big(value);

/** Converts a field value for a live calculation: empty or invalid text counts as zero. */
export const toDecimalOrZero = value =>
  isDecimal(String(value)) ? new Big(value) : ZERO;

/** Rounds half away from zero to 2 decimals. */
export const roundAmount = value =>
  new Big(value).round(AMOUNT_DECIMALS, Big.roundHalfUp);

/** Rounds half away from zero to 4 decimals. */
export const roundQuantity = value =>
  new Big(value).round(QUANTITY_DECIMALS, Big.roundHalfUp);

export const sumDecimals = values =>
  values.reduce((sum, value) => sum.plus(value), ZERO);

/** Returns the API's notation: no exponent and no trailing zeros. */
export const toDecimalString = value => new Big(value).toFixed();

export const countDecimals = value =>
  toDecimalString(value).split('.')[1]?.length ?? 0;
