import { processInTimeSlices } from '../../utils/scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves to the order in which two items and a task that was queued before them ran. */
const recordEvents = async itemDurationMs => {
  const events = [];
  setTimeout(() => events.push('task'));
  const completion = processInTimeSlices(['first', 'second'], item => {
    events.push(item);
    jest.setSystemTime(Date.now() + itemDurationMs);
  });
  await jest.runAllTimersAsync();
  await completion;
  return events;
};

it('processes fast items in one task', async () => {
  expect(await recordEvents(1)).toEqual(['first', 'second', 'task']);
});

it('yields to other tasks after a slow item', async () => {
  expect(await recordEvents(100)).toEqual(['first', 'task', 'second']);
});
