import {
  ZERO,
  isDecimal,
  sumDecimals,
  toDecimal,
  toDecimalString,
} from '../../utils/decimal';
import { calculateDeduction } from './deductions';
import { getResultType } from './shapes';
import { UNITS, formatOperand, prefixCount, roundResult } from './units';

// Together these keep every result within the API's 12 digits.
export const MAX_COUNT = 999;
const MAX_LENGTH = 1000;
const MAX_PITCH = 89;

export const getDimensionLimit = name =>
  name === 'pitch' ? MAX_PITCH : MAX_LENGTH;

const isWithinLimit = (value, limit) =>
  isDecimal(value) && toDecimal(value).gt(0) && toDecimal(value).lte(limit);

const listDimensionNames = input => Object.keys(getResultType(input).fields);

const hasAllDimensions = input =>
  listDimensionNames(input).every(name =>
    isWithinLimit(input.dims[name], getDimensionLimit(name)),
  );

/** Reports whether the side `name` is too long for the other sides to close the outline. */
export const isSideTooLong = (input, name) =>
  Boolean(getResultType(input).isPolygon) &&
  hasAllDimensions(input) &&
  sumDecimals(
    listDimensionNames(input)
      .filter(other => other !== name)
      .map(other => input.dims[other]),
  ).lte(input.dims[name]);

const isValidInput = input =>
  hasAllDimensions(input) &&
  !listDimensionNames(input).some(name => isSideTooLong(input, name)) &&
  Number.isInteger(input.count) &&
  isWithinLimit(String(input.count), MAX_COUNT);

const convertDims = (input, convert) =>
  Object.fromEntries(
    listDimensionNames(input).map(name => [name, convert(input.dims[name])]),
  );

/**
 * Returns the fields to store, or null while `input` is incomplete or invalid. Each
 * term is rounded before it is subtracted, so that the printed rows add up.
 *
 * @returns {Partial<import('../../services/api/schema').MeasurementInput> | null}
 */
export const calculateMeasurement = (input, ignoredOpeningArea) => {
  if (!isValidInput(input)) {
    return null;
  }
  const { shape, resultType, count } = input;
  const { unit, isSum, calculate, describe } = getResultType(input);
  const formula = describe(convertDims(input, formatOperand));
  const grossResult = roundResult(
    calculate(convertDims(input, toDecimal)).times(count),
    unit,
  );
  const deductionRows = input.deductionRows
    .map(row => calculateDeduction(row, unit, ignoredOpeningArea))
    .filter(Boolean);
  const deductions = sumDecimals(deductionRows.map(row => row.amount));

  return {
    shape,
    resultType,
    dims: convertDims(input, toDecimalString),
    count,
    calculation: prefixCount(
      count,
      isSum && count > 1 ? `(${formula})` : formula,
    ),
    grossResult: toDecimalString(grossResult),
    deductionRows,
    deductions: toDecimalString(deductions),
    result: toDecimalString(
      grossResult.gt(deductions) ? grossResult.minus(deductions) : ZERO,
    ),
    unit,
  };
};

/** The formula with its deductions, such as "5.00 × 3.00 − 2.00". Empty if none is stored. */
export const getFullCalculation = ({ calculation, deductions }) =>
  calculation && toDecimal(deductions).gt(0)
    ? `${calculation} − ${formatOperand(deductions)}`
    : calculation;

/** Returns a `{result, unit}` for each unit that occurs in `measurements`. */
export const sumMeasurements = measurements =>
  Object.keys(UNITS).flatMap(unit => {
    const results = measurements
      .filter(measurement => measurement.unit === unit)
      .map(measurement => measurement.result);
    return results.length > 0
      ? [{ result: toDecimalString(sumDecimals(results)), unit }]
      : [];
  });
