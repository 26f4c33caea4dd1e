import { buildTimeEntry } from '../../features/time/timeEntryRules';
import { createId } from '../../utils/ids';

/** Returns an unbilled entry, by default of one hour. */
export const buildStoredEntry = fields =>
  buildTimeEntry({
    id: createId(),
    date: '2027-01-04',
    start: '08:00',
    end: '09:00',
    breakMin: 0,
    ...fields,
  });
