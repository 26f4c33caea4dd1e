import moment from 'moment';
import { addDays, countDaysBetween } from '../../utils/dates';
import { getBillingStatus, isUnbilled } from './timeBilling';

export const DAYS_PER_WEEK = 7;

const RELATIVE_DAY_TITLES = { 0: 'Today', 1: 'Yesterday' };
const RELATIVE_WEEK_TITLES = { 0: 'This week', 1: 'Last week' };

const matchesBilling = (status, billing) =>
  billing === 'notBilled' ? isUnbilled(status) : status === billing;

/** An empty filter field matches every entry. `document` is as for `getBillingStatus`. */
export const matchesFilter = (entry, { siteId, worker, billing }, document) =>
  (!siteId || entry.siteId === siteId) &&
  (!worker || entry.worker === worker) &&
  (!billing || matchesBilling(getBillingStatus(entry, document), billing));

/** Returns the dates of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export const listWeekDates = (date, firstWeekday) => {
  const dayIndex =
    (moment.utc(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_value, index) =>
    addDays(date, index - dayIndex),
  );
};

export const formatWeekTitle = (weekDates, today, { formatShortDate }) =>
  RELATIVE_WEEK_TITLES[
    Math.floor(countDaysBetween(weekDates[0], today) / DAYS_PER_WEEK)
  ] ??
  `${formatShortDate(weekDates[0], weekDates[0])} – ${formatShortDate(weekDates.at(-1), today)}`;

export const formatDayTitle = (
  date,
  today,
  { formatWeekday, formatShortDate },
) =>
  RELATIVE_DAY_TITLES[countDaysBetween(date, today)] ??
  `${formatWeekday(date)}, ${formatShortDate(date, today)}`;

/** Splits date-sorted `entries` into one section for each day. */
export const groupEntriesByDay = entries => {
  const sections = [];
  for (const entry of entries) {
    if (sections.at(-1)?.key !== entry.date) {
      sections.push({ key: entry.date, items: [] });
    }
    sections.at(-1).items.push(entry);
  }
  return sections;
};
