import { isValidDate, isValidTime } from './dates';
import {
  QUANTITY_DECIMALS,
  countDecimals,
  isDecimal,
  toDecimal,
} from './decimal';

// Each validator returns a message for the user, or undefined if the value is valid.
// Format validators accept a blank value, which only `required` rejects.

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

// The API accepts 12 digits before the decimal point.
const DECIMAL_LIMIT = '1e12';

/** Returns the API's limit for a single-line or a multiline text. */
export const getMaxTextLength = isMultiline => (isMultiline ? 20000 : 300);

export const isBlank = value =>
  Array.isArray(value) ? value.length === 0 : String(value ?? '').trim() === '';

export const isEmailAddress = text => EMAIL_PATTERN.test(text.trim());

export const validateEmail = value =>
  isBlank(value) || isEmailAddress(value)
    ? undefined
    : 'Enter an e-mail address like name@example.com.';

export const validateLength = (value, maxLength) =>
  value?.length > maxLength
    ? `Use at most ${maxLength} characters.`
    : undefined;

export const validateTime = value =>
  isBlank(value) || isValidTime(value) ? undefined : 'Enter a time like 07:30.';

export const validateDate = (value, { minDate, maxDate }, format) => {
  if (isBlank(value)) {
    return undefined;
  }
  if (!isValidDate(value)) {
    return `Enter a valid date as ${format.dateInputPattern}.`;
  }
  if (minDate && value < minDate) {
    return `Choose ${format.formatDate(minDate)} or later.`;
  }
  if (maxDate && value > maxDate) {
    return `Choose ${format.formatDate(maxDate)} or earlier.`;
  }
  return undefined;
};

export const validateDecimal = (value, limits, format) => {
  const {
    allowNegative = false,
    positive = false,
    min = allowNegative ? undefined : 0,
    max,
    maxDecimals = QUANTITY_DECIMALS,
  } = limits;
  if (isBlank(value)) {
    return undefined;
  }
  if (!isDecimal(String(value))) {
    return 'Enter a number.';
  }
  const decimal = toDecimal(value);
  if (countDecimals(decimal) > maxDecimals) {
    return maxDecimals === 0
      ? 'Enter a whole number.'
      : `Use at most ${maxDecimals} decimals.`;
  }
  if (positive && decimal.lte(0)) {
    return 'Enter more than 0.';
  }
  if (min !== undefined && decimal.lt(min)) {
    return `Enter ${format.formatQuantity(min)} or more.`;
  }
  if (max !== undefined && decimal.gt(max)) {
    return `Enter ${format.formatQuantity(max)} or less.`;
  }
  return decimal.abs().gte(DECIMAL_LIMIT)
    ? 'This number is too large.'
    : undefined;
};
