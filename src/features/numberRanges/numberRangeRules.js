export const MAX_WIDTH = 9;
export const MAX_NEXT_VALUE = 999_999_999;

const padValue = (value, width) =>
  String(value ?? '').padStart(Math.min(width, MAX_WIDTH), '0');

/**
 * Formats the number that `range` assigns next to a document dated `date`.
 * @param {import('../../services/api/schema').NumberRangeInput} range
 * @param {string} date
 */
export const formatNextNumber = (range, date) =>
  range.prefix +
  (range.includesYear ? `${date.slice(0, 4)}-` : '') +
  padValue(range.nextValue, range.width);

/** Returns the counter value at which `range` produces `number`, or 0 if it never does. */
const parseCounterValue = (range, number) => {
  if (!number?.startsWith(range.prefix)) {
    return 0;
  }
  const pattern = range.includesYear ? /^\d{4}-(\d+)$/ : /^(\d+)$/;
  const digits = pattern.exec(number.slice(range.prefix.length))?.[1];
  return digits === padValue(Number(digits), range.width) ? Number(digits) : 0;
};

/** Returns the highest number among `documents` that `range` would assign again, if any. */
export const findRepeatedNumber = (range, documents) =>
  documents
    .map(({ number }) => ({ number, value: parseCounterValue(range, number) }))
    .filter(({ value }) => value > 0 && value >= range.nextValue)
    .sort((first, second) => second.value - first.value)[0]?.number;
