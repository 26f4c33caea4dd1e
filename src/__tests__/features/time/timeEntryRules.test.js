import sharedCases from '../../../../testdata/timeEntries.json';
import {
  calculateMinutes,
  findOverlappingEntry,
  findTimeError,
} from '../../../features/time/timeEntryRules';
import { listWeekDates } from '../../../features/time/timeList';

describe('the minutes of an entry', () => {
  it.each(sharedCases)('$name', ({ input, expected }) => {
    const error = findTimeError(input);

    expect(
      error
        ? { invalidField: error.field }
        : { minutes: calculateMinutes(input) },
    ).toEqual(expected);
  });
});

describe('findOverlappingEntry', () => {
  const stored = {
    id: 'stored',
    date: '2027-01-04',
    worker: 'Ana',
    start: '08:00',
    end: '12:00',
  };
  const findOverlap = fields =>
    findOverlappingEntry({ ...stored, id: 'new', ...fields }, [stored]);

  it('finds an entry of the same worker that shares a minute', () => {
    expect(findOverlap({ start: '11:59', end: '13:00' })).toBe(stored);
  });

  it.each([
    ['an adjacent entry', { start: '12:00', end: '13:00' }],
    ['another worker', { worker: 'Ben' }],
    ['the entry itself', { id: 'stored' }],
  ])('ignores %s', (_name, fields) => {
    expect(findOverlap(fields)).toBeUndefined();
  });
});

describe('listWeekDates', () => {
  it.each([
    [1, '2026-12-28'],
    [0, '2027-01-03'],
  ])('starts the week of a Sunday on weekday %i', (firstWeekday, expected) => {
    expect(listWeekDates('2027-01-03', firstWeekday)[0]).toBe(expected);
  });
});
