import moment from 'moment';
import { ISO_DATE_FORMAT, countDaysBetween, getToday } from './dates';
import { getLanguage } from './locale';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const getInputPattern = locale => {
  if (getLanguage(locale) === 'de') {
    return 'DD.MM.YYYY';
  }
  return locale === 'en-US' ? 'MM/DD/YYYY' : 'DD/MM/YYYY';
};

const createFormatter = pattern => date =>
  date ? moment(date).format(pattern) : '';

/**
 * Month names are English, like the rest of the interface; `locale` decides
 * the order of day and month. An empty date formats as ''.
 */
export const createDateFormat = locale => {
  const isMonthFirst = locale === 'en-US';
  const longPattern = isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY';
  const dateInputPattern = getInputPattern(locale);
  const acceptedPatterns = [
    dateInputPattern,
    dateInputPattern.replace('YYYY', 'YY'),
  ];
  const formatDate = createFormatter(longPattern);
  const formatDayAndMonth = createFormatter(isMonthFirst ? 'MMM D' : 'D MMM');

  const formatShortDate = (date, today = getToday()) =>
    date?.slice(0, 4) === today.slice(0, 4)
      ? formatDayAndMonth(date)
      : formatDate(date);

  return {
    dateInputPattern,
    firstWeekday: isMonthFirst ? 0 : 1,
    formatDate,
    formatShortDate,
    formatRelativeDate: (date, today = getToday()) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatShortDate(date, today),
    formatDateTime: createFormatter(`${longPattern}, HH:mm`),
    formatMonth: createFormatter('MMMM YYYY'),
    formatWeekday: createFormatter('dddd'),
    formatDateInput: createFormatter(dateInputPattern),
    parseDate: text => {
      const parsed = moment.utc(text, acceptedPatterns, true);
      return parsed.isValid() && parsed.year() >= 1900
        ? parsed.format(ISO_DATE_FORMAT)
        : null;
    },
  };
};
