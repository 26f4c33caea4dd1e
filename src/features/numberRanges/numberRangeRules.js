/**
 * Formats the number that the range assigns next.
 * @param {import('../../services/api/schema').NumberRangeInput} range
 * @param {number | string} year
 */
export const formatNextNumber = (
  { prefix, includesYear, width, nextValue },
  year,
) =>
  prefix +
  (includesYear ? `${year}-` : '') +
  String(nextValue).padStart(width, '0');
