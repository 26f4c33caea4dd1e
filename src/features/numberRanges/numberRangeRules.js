export const MAX_WIDTH = 9;
export const MAX_NEXT_VALUE = 999_999_999;

const padValue = (value, width) =>
  String(value ?? '').padStart(Math.min(width, MAX_WIDTH), '0');

const formatPrefix = ({ prefix, includesYear }, date) =>
  includesYear ? `${prefix}${date.slice(0, 4)}-` : prefix;

/**
 * Formats the number that `range` assigns next to a document dated `date`.
 * @param {import('../../services/api/schema').NumberRangeInput} range
 * @param {string} date
 */
export const formatNextNumber = (range, date) =>
  formatPrefix(range, date) + padValue(range.nextValue, range.width);

/** Returns the counter value at which `range` produces `number` on `date`, or 0 if it never does. */
const parseCounterValue = (range, number, date) => {
  const prefix = formatPrefix(range, date).toUpperCase();
  if (!number?.toUpperCase().startsWith(prefix)) {
    return 0;
  }
  const digits = number.slice(prefix.length);
  return digits === padValue(Number(digits), range.width) ? Number(digits) : 0;
};

/**
 * Returns the highest number among `documents` that `range` would assign again.
 * The server enforces uniqueness; this check reports it before the edit is queued.
 */
export const findRepeatedNumber = (range, documents, date) =>
  documents
    .map(({ number }) => ({
      number,
      value: parseCounterValue(range, number, date),
    }))
    .filter(({ value }) => value >= range.nextValue)
    .sort((first, second) => second.value - first.value)[0]?.number;

export const hasSameFormat = (range, otherRange) =>
  range.prefix.toUpperCase() === otherRange.prefix.toUpperCase() &&
  range.includesYear === otherRange.includesYear;
