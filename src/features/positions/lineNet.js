import Big from 'big.js';
import { isBillable } from './positionKinds';

/** @typedef {import('../../services/api/schema').Position} Position */

// big.js is too slow on Hermes to multiply or sum thousands of lines per edit.
// Each line is therefore calculated once, and sums use exact BigInt cents.
const centsByLine = new WeakMap();

/**
 * @param {Position} line An immutable item position.
 * @returns {bigint} qty × unitPrice × (1 − discountPct / 100), rounded half away from zero.
 */
export const calculateLineCents = line => {
  let cents = centsByLine.get(line);
  if (cents === undefined) {
    cents = BigInt(
      new Big(line.qty ?? 0)
        .times(line.unitPrice ?? 0)
        .times(new Big(100).minus(line.discountPct ?? 0))
        .toFixed(0, Big.roundHalfUp),
    );
    centsByLine.set(line, cents);
  }
  return cents;
};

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
