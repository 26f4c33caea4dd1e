import moment from 'moment';
import { addDays, getPeriodEnd, getPeriodStart } from '../../utils/dates';

/** @typedef {{startDate: string, endDate: string}} Period Includes both dates. */

const TITLE_PATTERNS = {
  month: 'MMMM YYYY',
  quarter: '[Q]Q YYYY',
  year: 'YYYY',
};
const INTERVAL_PATTERNS = { month: 'MMM', quarter: '[Q]Q', year: 'YYYY' };
const MAX_SPELLED_MONTH_COUNT = 7;

/**
 * @param {'month' | 'quarter' | 'year'} unit
 * @returns {Period} The one that contains `date`.
 */
export const buildPeriod = (unit, date) => ({
  startDate: getPeriodStart(date, unit),
  endDate: getPeriodEnd(date, unit),
});

export const buildYearToDate = date => ({
  startDate: getPeriodStart(date, 'year'),
  endDate: date,
});

export const pickPeriod = ({ startDate, endDate }) => ({ startDate, endDate });

/** Returns undefined unless `period` is exactly one month, quarter or year. */
export const findPeriodUnit = ({ startDate, endDate }) =>
  Object.keys(TITLE_PATTERNS).find(
    unit =>
      startDate === getPeriodStart(startDate, unit) &&
      endDate === getPeriodEnd(startDate, unit),
  );

export const getPreviousPeriod = period =>
  buildPeriod(findPeriodUnit(period), addDays(period.startDate, -1));

export const getNextPeriod = period =>
  buildPeriod(findPeriodUnit(period), addDays(period.endDate, 1));

export const formatPeriod = (period, { formatDate }) => {
  const unit = findPeriodUnit(period);
  return unit
    ? moment.utc(period.startDate).format(TITLE_PATTERNS[unit])
    : `${formatDate(period.startDate)} – ${formatDate(period.endDate)}`;
};

/** Returns the axis labels of a profit and loss report, short enough for a phone. */
export const listIntervalLabels = ({ intervals, intervalUnit }) =>
  intervals.map(({ startDate, endDate }) => {
    const start = moment.utc(startDate);
    if (intervalUnit === 'week') {
      return [...new Set([start.date(), moment.utc(endDate).date()])].join('–');
    }
    const label = start.format(INTERVAL_PATTERNS[intervalUnit]);
    return intervalUnit === 'month' &&
      intervals.length > MAX_SPELLED_MONTH_COUNT
      ? label[0]
      : label;
  });
