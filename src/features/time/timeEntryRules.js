import { formatDuration } from '../../utils/dates';

/** @typedef {import('../../services/api/schema').TimeEntry} TimeEntry */

export const MINUTES_PER_HOUR = 60;

/** The fields that describe the work, which the timer and the entry form share. */
export const EMPTY_WORK_DETAILS = {
  siteId: null,
  activity: '',
  worker: '',
  isNonBillable: false,
};

const parseMinuteOfDay = time => {
  const [hour, minute] = time.split(':').map(Number);
  return hour * MINUTES_PER_HOUR + minute;
};

/** @param {Pick<TimeEntry, 'start' | 'end' | 'breakMin'>} entry */
export const calculateMinutes = ({ start, end, breakMin }) =>
  parseMinuteOfDay(end) - parseMinuteOfDay(start) - breakMin;

/** @returns {{field: string, message: string} | null} Why the server would reject the times. */
export const findTimeError = entry => {
  if (entry.end <= entry.start) {
    return {
      field: 'end',
      message:
        'The end must be after the start. Work past midnight needs a second entry.',
    };
  }
  if (calculateMinutes(entry) <= 0) {
    return {
      field: 'breakMin',
      message: 'The break must be shorter than the time from start to end.',
    };
  }
  return null;
};

/** Returns an entry with every field that the server would return, apart from identity and version. */
export const buildTimeEntry = fields => ({
  ...EMPTY_WORK_DETAILS,
  documentId: null,
  ...fields,
  minutes: calculateMinutes(fields),
});

/** Returns another of `entries` in which the same worker works during `entry`. */
export const findOverlappingEntry = (entry, entries) =>
  entries.find(
    other =>
      other.date === entry.date &&
      other.id !== entry.id &&
      other.worker === entry.worker &&
      other.start < entry.end &&
      entry.start < other.end,
  );

export const sumMinutes = entries =>
  entries.reduce((total, { minutes }) => total + minutes, 0);

export const formatHours = minutes => `${formatDuration(minutes)} h`;

export const formatTimeSpan = ({ start, end }) => `${start}–${end}`;
