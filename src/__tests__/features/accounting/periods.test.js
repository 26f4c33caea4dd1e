import { createFormat } from '../../../context/FormatContext';
import {
  buildPeriod,
  formatPeriod,
  getNextPeriod,
  getPreviousPeriod,
  listIntervalLabels,
} from '../../../features/accounting/periods';

it('steps to the whole of a shorter month', () => {
  expect(getNextPeriod(buildPeriod('month', '2028-01-31'))).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it('steps back across the start of a year', () => {
  expect(getPreviousPeriod(buildPeriod('quarter', '2027-02-10'))).toEqual({
    startDate: '2026-10-01',
    endDate: '2026-12-31',
  });
});

it.each([
  ['2027-01-31', 'January 2027'],
  ['2027-03-31', 'Q1 2027'],
  ['2027-12-31', '2027'],
  ['2027-06-30', '1 Jan 2027 – 30 Jun 2027'],
])('formats the period from 1 January to %s as %s', (endDate, expected) => {
  expect(
    formatPeriod({ startDate: '2027-01-01', endDate }, createFormat()),
  ).toBe(expected);
});

it('labels weeks by their days of the month', () => {
  const intervals = [
    { startDate: '2026-11-01', endDate: '2026-11-01' },
    { startDate: '2026-11-02', endDate: '2026-11-08' },
  ];
  expect(listIntervalLabels({ intervals, intervalUnit: 'week' })).toEqual([
    '1',
    '2–8',
  ]);
});
