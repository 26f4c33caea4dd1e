import { isDecimal, toDecimalString } from '../../utils/decimal';
import { memoizeByObject } from '../../utils/memoize';
import { isBillable } from './positionKinds';

/** @typedef {import('../../services/api/schema').Position} Position */

// big.js is too slow on Hermes to multiply or sum thousands of lines in one tap.
// Each line is therefore calculated once, exactly, with BigInt.

const toFraction = value => {
  const text = isDecimal(value) ? value : toDecimalString(value ?? 0);
  const pointIndex = text.indexOf('.');
  return pointIndex < 0
    ? { numerator: BigInt(text), denominator: 1n }
    : {
        numerator: BigInt(text.replace('.', '')),
        denominator: BigInt('1'.padEnd(text.length - pointIndex, '0')),
      };
};

/** Rounds half away from zero. `denominator` is positive. */
const divideAndRound = (numerator, denominator) =>
  (2n * numerator + (numerator < 0n ? -denominator : denominator)) /
  (2n * denominator);

/**
 * @param {Position} line An immutable item position.
 * @returns {bigint} qty × unitPrice × (1 − discountPct / 100), rounded half away from zero.
 */
export const calculateLineCents = memoizeByObject(line => {
  const qty = toFraction(line.qty);
  const price = toFraction(line.unitPrice);
  const discount = toFraction(line.discountPct);
  return divideAndRound(
    qty.numerator *
      price.numerator *
      (100n * discount.denominator - discount.numerator),
    qty.denominator * price.denominator * discount.denominator,
  );
});

/** @param {bigint} cents @returns {string} A decimal string with two places. */
export const convertCentsToAmount = cents => {
  const isNegative = cents < 0n;
  const digits = String(isNegative ? -cents : cents).padStart(3, '0');
  return `${isNegative ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

/** @param {Position} line */
export const calculateLineNet = line =>
  convertCentsToAmount(calculateLineCents(line));

/** @param {Position[]} positions @returns {string} The net sum before any fixed price. */
export const sumLineNets = positions =>
  convertCentsToAmount(
    positions
      .filter(isBillable)
      .reduce((cents, line) => cents + calculateLineCents(line), 0n),
  );
