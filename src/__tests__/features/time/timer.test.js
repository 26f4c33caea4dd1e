import { signOut, verifySignInCode } from '../../../features/auth/authThunks';
import { selectRecords } from '../../../features/records/recordsSelectors';
import { loadCollection } from '../../../features/records/recordsThunks';
import {
  buildTimerEntries,
  calculateElapsedMs,
  closeInterval,
  getTimerStatus,
  IDLE_TIMER,
  openInterval,
} from '../../../features/time/timer';
import {
  loadTimer,
  startTimer,
  stopTimer,
} from '../../../features/time/timerThunks';
import { createTestStore, startStore, TEST_EMAIL } from '../../utils';

const SUMMER_TIME_START = Date.parse('2027-03-28T01:00Z');
const SUMMER_TIME_END = Date.parse('2027-10-31T01:00Z');
const DETAILS = {
  siteId: null,
  activity: 'Painting',
  worker: 'Ana',
  isNonBillable: false,
};

// Jest cannot change the time zone of its process, so the offsets of Berlin are stubbed.
beforeEach(() => {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockImplementation(function getBerlinOffset() {
      return this >= SUMMER_TIME_START && this < SUMMER_TIME_END ? -120 : -60;
    });
});

afterEach(() => jest.restoreAllMocks());

const buildTimer = (...intervals) =>
  intervals.reduce(
    (timer, [start, end]) =>
      closeInterval(openInterval(timer, Date.parse(start)), Date.parse(end)),
    IDLE_TIMER,
  );

const listEntries = (...intervals) =>
  buildTimerEntries(buildTimer(...intervals), Date.now());

const setNow = timestamp =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));

describe('buildTimerEntries', () => {
  it('turns pauses into break minutes', () => {
    expect(
      listEntries(
        ['2027-01-04T07:30+01:00', '2027-01-04T12:00+01:00'],
        ['2027-01-04T12:30+01:00', '2027-01-04T16:00+01:00'],
      ),
    ).toMatchObject([
      {
        date: '2027-01-04',
        start: '07:30',
        end: '16:00',
        breakMin: 30,
        minutes: 480,
      },
    ]);
  });

  it('makes one entry for each day past midnight', () => {
    expect(
      listEntries(['2027-01-04T22:00+01:00', '2027-01-05T01:30+01:00']),
    ).toMatchObject([
      { date: '2027-01-04', start: '22:00', end: '24:00', minutes: 120 },
      { date: '2027-01-05', start: '00:00', end: '01:30', minutes: 90 },
    ]);
  });

  it('makes no entry for the next day when stopped at midnight', () => {
    expect(
      listEntries(['2027-01-04T22:00+01:00', '2027-01-05T00:00:20+01:00']),
    ).toMatchObject([{ end: '24:00' }]);
  });

  it('counts a pause across midnight as a break of neither day', () => {
    expect(
      listEntries(
        ['2027-01-04T15:00+01:00', '2027-01-04T16:00+01:00'],
        ['2027-01-05T08:00+01:00', '2027-01-05T09:00+01:00'],
      ),
    ).toMatchObject([
      { end: '16:00', breakMin: 0 },
      { start: '08:00', breakMin: 0 },
    ]);
  });

  it('leaves out the hour that the start of summer time skips', () => {
    expect(
      listEntries(['2027-03-28T01:00+01:00', '2027-03-28T04:00+02:00']),
    ).toMatchObject([
      { start: '01:00', end: '02:00', minutes: 60 },
      { start: '03:00', end: '04:00', minutes: 60 },
    ]);
  });

  it('counts the hour that the end of summer time repeats', () => {
    expect(
      listEntries(['2027-10-31T01:00+02:00', '2027-10-31T04:00+01:00']),
    ).toMatchObject([
      { start: '01:00', end: '03:00', minutes: 120 },
      { start: '02:00', end: '04:00', minutes: 120 },
    ]);
  });

  it('makes no entry within one clock minute', () => {
    expect(
      listEntries(['2027-01-04T08:00:05+01:00', '2027-01-04T08:00:50+01:00']),
    ).toEqual([]);
  });

  it('counts no minute twice after the clock is set back', () => {
    expect(
      listEntries(
        ['2027-01-04T08:00+01:00', '2027-01-04T09:00+01:00'],
        ['2027-01-04T08:30+01:00', '2027-01-04T09:15+01:00'],
      ),
    ).toMatchObject([{ breakMin: 0, minutes: 75 }]);
  });
});

describe('the stored timer', () => {
  const startTwoHoursAgo = async () => {
    const context = await createTestStore();
    setNow('2027-01-04T07:30+01:00');
    await context.store.dispatch(startTimer(DETAILS));
    setNow('2027-01-04T09:30+01:00');
    return context;
  };

  it('keeps counting across a restart', async () => {
    const store = await startStore(await startTwoHoursAgo());

    const timer = await store.dispatch(loadTimer());

    expect(calculateElapsedMs(timer, Date.now())).toBe(2 * 60 * 60 * 1000);
  });

  it('saves an entry with its details when stopped', async () => {
    const { store } = await startTwoHoursAgo();

    await store.dispatch(stopTimer());

    expect(selectRecords(store.getState(), 'timeEntry')).toMatchObject([
      { ...DETAILS, minutes: 120 },
    ]);
  });

  it('saves no duplicate when an interrupted stop is repeated', async () => {
    const { store, device, server } = await startTwoHoursAgo();
    device.storage.beforeWrite = (_name, rows) => {
      if (
        rows.timer &&
        selectRecords(store.getState(), 'timeEntry').length > 0
      ) {
        throw new Error('disk full');
      }
    };
    await expect(store.dispatch(stopTimer())).rejects.toThrow();
    device.storage.beforeWrite = () => {};
    const restartedStore = await startStore({ device, server });
    await restartedStore.dispatch(loadCollection('timeEntry'));

    await restartedStore.dispatch(stopTimer());

    expect(selectRecords(restartedStore.getState(), 'timeEntry')).toHaveLength(
      1,
    );
  });

  it('does not pass to the next session after a sign-out', async () => {
    const { store } = await startTwoHoursAgo();
    await store.dispatch(signOut());

    await store.dispatch(
      verifySignInCode({ email: TEST_EMAIL, code: '123456' }),
    );

    expect(getTimerStatus(await store.dispatch(loadTimer()))).toBe('idle');
  });
});
