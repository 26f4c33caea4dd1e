import { createRecord, getRelativeDate } from './builders.js';

/** Creates a time entry, by default of eight hours today. */
export const createTimeEntry = (api, overrides) =>
  createRecord(api, 'time-entries', {
    date: getRelativeDate(0),
    start: '07:30',
    end: '16:00',
    breakMin: 30,
    ...overrides,
  });
