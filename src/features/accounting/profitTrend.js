import moment from 'moment';
import { getPeriodEnd, getPeriodStart } from '../../utils/dates';

export const TREND_MONTH_COUNT = 6;
const MIN_BEGUN_MONTH_COUNT = 3;

/**
 * Returns the months up to `today`, if too few months of `report` have begun for a chart.
 *
 * @returns {import('./periods').Period | undefined}
 */
export const findTrendPeriod = (
  { intervalUnit, intervals, startDate, endDate },
  today,
) => {
  const isCurrent = startDate <= today && today <= endDate;
  const begunCount = intervals.filter(
    interval => interval.startDate <= today,
  ).length;
  if (
    intervalUnit !== 'month' ||
    !isCurrent ||
    begunCount >= MIN_BEGUN_MONTH_COUNT
  ) {
    return undefined;
  }
  const firstMonth = moment
    .utc(today)
    .subtract(TREND_MONTH_COUNT - 1, 'months');
  return {
    startDate: getPeriodStart(firstMonth, 'month'),
    endDate: getPeriodEnd(today, 'month'),
  };
};
