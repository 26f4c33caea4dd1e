import moment from 'moment';

// Calendar dates are 'YYYY-MM-DD' strings, which compare and sort as text.
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIME_PATTERN = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const getToday = () => moment().format(ISO_DATE_FORMAT);

/** Returns the calendar date of `timestamp` in the device's time zone. */
export const toLocalDate = timestamp =>
  moment(timestamp).format(ISO_DATE_FORMAT);

export const toLocalTime = timestamp => moment(timestamp).format('HH:mm');

export const isValidDate = date =>
  moment.utc(date, ISO_DATE_FORMAT, true).isValid();

export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);

/** The result is negative if `endDate` precedes `startDate`. */
export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

/** @param {'isoWeek' | 'month' | 'quarter' | 'year'} period */
export const getPeriodStart = (date, period) =>
  moment.utc(date).startOf(period).format(ISO_DATE_FORMAT);

/** @param {'isoWeek' | 'month' | 'quarter' | 'year'} period */
export const getPeriodEnd = (date, period) =>
  moment.utc(date).endOf(period).format(ISO_DATE_FORMAT);

/** Accepts 'HH:mm' from 00:00 to 24:00. */
export const isValidTime = time => TIME_PATTERN.test(time);

/** Formats a non-negative `minuteCount` as 'H:mm'. */
export const formatDuration = minuteCount =>
  `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
