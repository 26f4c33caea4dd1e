import moment from 'moment';
import { v5 as deriveUuid } from 'uuid';
import { formatDuration, ISO_DATE_FORMAT } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { buildTimeEntry, EMPTY_WORK_DETAILS } from './timeEntryRules';

/**
 * The timer holds only timestamps in milliseconds, so it needs no running process.
 *
 * @typedef {object} Timer
 * @property {string | null} id
 * @property {typeof EMPTY_WORK_DETAILS} details Kept after a stop, as the defaults of the next start.
 * @property {{startedAt: number, endedAt: number | null}[]} intervals The periods of work, in order.
 */

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const MAX_PLAUSIBLE_INTERVAL_MS = 12 * 60 * MINUTE_MS;

/** @type {Timer} */
export const IDLE_TIMER = {
  id: null,
  details: EMPTY_WORK_DETAILS,
  intervals: [],
};

const getDurationMs = ({ startedAt, endedAt }) => endedAt - startedAt;

/** @returns {'idle' | 'running' | 'paused'} */
export const getTimerStatus = ({ intervals }) => {
  if (intervals.length === 0) {
    return 'idle';
  }
  return intervals.at(-1).endedAt === null ? 'running' : 'paused';
};

/** Starts or resumes. Intervals never overlap, even if the device's clock was set back. */
export const openInterval = (timer, now) => {
  if (getTimerStatus(timer) === 'running') {
    return timer;
  }
  const startedAt = Math.max(now, timer.intervals.at(-1)?.endedAt ?? now);
  return {
    ...timer,
    id: timer.id ?? createId(),
    intervals: [...timer.intervals, { startedAt, endedAt: null }],
  };
};

export const closeInterval = (timer, now) => ({
  ...timer,
  intervals: timer.intervals.map(({ startedAt, endedAt }) => ({
    startedAt,
    endedAt: endedAt ?? Math.max(now, startedAt),
  })),
});

/** Returns the longest interval, closed at `now`, if it suggests that the timer was left running. */
export const findOverlongInterval = (timer, now) =>
  closeInterval(timer, now)
    .intervals.filter(
      interval => getDurationMs(interval) > MAX_PLAUSIBLE_INTERVAL_MS,
    )
    .sort((left, right) => getDurationMs(right) - getDurationMs(left))[0];

/** Replaces the last interval that starts at `replacement.startedAt`; any earlier one is empty. */
export const replaceInterval = (timer, replacement) => {
  const replaced = timer.intervals.findLast(
    interval => interval.startedAt === replacement.startedAt,
  );
  return {
    ...timer,
    intervals: timer.intervals.map(interval =>
      interval === replaced ? replacement : interval,
    ),
  };
};

export const resetTimer = ({ details }) => ({ ...IDLE_TIMER, details });

export const calculateElapsedMs = (timer, now) =>
  closeInterval(timer, now).intervals.reduce(
    (total, interval) => total + getDurationMs(interval),
    0,
  );

const toEpochMinute = timestamp => Math.floor(timestamp / MINUTE_MS);

/** Groups the worked minutes by local day and UTC offset. A span's bounds are minutes of its day. */
const listLocalSpans = intervals => {
  const spansByKey = new Map();
  for (const { startedAt, endedAt } of intervals) {
    const lastMinute = toEpochMinute(endedAt) - 1;
    for (
      let minute = toEpochMinute(startedAt);
      minute <= lastMinute;
      minute++
    ) {
      const offset = new Date(minute * MINUTE_MS).getTimezoneOffset();
      const epochDay = Math.floor((minute - offset) / MINUTES_PER_DAY);
      const minuteOfDay = (minute - offset) % MINUTES_PER_DAY;
      const key = `${epochDay}/${offset}`;
      if (!spansByKey.has(key)) {
        spansByKey.set(key, { key, epochDay, start: minuteOfDay, minutes: 0 });
      }
      const span = spansByKey.get(key);
      span.end = minuteOfDay + 1;
      span.minutes += 1;
    }
  }
  return [...spansByKey.values()];
};

const formatMinuteOfDay = minuteOfDay =>
  formatDuration(minuteOfDay).padStart('HH:mm'.length, '0');

/**
 * Returns the entries that stopping at `now` would save. An entry ends at midnight, and also at a
 * daylight-saving change, across which end minus start is not the time worked. The IDs derive
 * from `timer.id`, so repeating an interrupted stop creates no duplicates.
 */
export const buildTimerEntries = (timer, now) =>
  listLocalSpans(closeInterval(timer, now).intervals).map(span =>
    buildTimeEntry({
      ...timer.details,
      id: deriveUuid(span.key, timer.id),
      date: moment.utc(0).add(span.epochDay, 'days').format(ISO_DATE_FORMAT),
      start: formatMinuteOfDay(span.start),
      end: formatMinuteOfDay(span.end),
      breakMin: span.end - span.start - span.minutes,
    }),
  );
