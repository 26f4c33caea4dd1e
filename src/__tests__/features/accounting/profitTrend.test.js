import { buildPeriod } from '../../../features/accounting/periods';
import { findTrendPeriod } from '../../../features/accounting/profitTrend';

const FIRST_QUARTER_REPORT = {
  ...buildPeriod('quarter', '2027-01-01'),
  intervalUnit: 'month',
  intervals: ['2027-01-01', '2027-02-01', '2027-03-01'].map(date =>
    buildPeriod('month', date),
  ),
};

it('returns the last six months in the first month of a period', () => {
  expect(findTrendPeriod(FIRST_QUARTER_REPORT, '2027-01-31')).toEqual({
    startDate: '2026-08-01',
    endDate: '2027-01-31',
  });
});

it.each([
  ['its third month has begun', '2027-03-01'],
  ['it has not begun', '2026-12-31'],
])('keeps the chart of a period if %s', (_condition, today) => {
  expect(findTrendPeriod(FIRST_QUARTER_REPORT, today)).toBeUndefined();
});

it('keeps a chart of weeks', () => {
  const report = { ...FIRST_QUARTER_REPORT, intervalUnit: 'week' };

  expect(findTrendPeriod(report, '2027-01-09')).toBeUndefined();
});
