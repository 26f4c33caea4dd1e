import { getAccountStorage, runWithWriteLock } from '../../store/accountThunks';
import { saveRecord } from '../records/recordsThunks';
import {
  buildTimerEntries,
  closeInterval,
  IDLE_TIMER,
  openInterval,
  replaceInterval,
  resetTimer,
} from './timer';
import { selectTimer, timerStored } from './timerSlice';

/** Stores `update(timer)`, then shows it. Resolves to the new timer. */
const updateTimer = update => (dispatch, getState) =>
  dispatch(
    runWithWriteLock(async () => {
      const storage = dispatch(getAccountStorage());
      const previous =
        selectTimer(getState()) ?? (await storage.readTimer()) ?? IDLE_TIMER;
      const timer = update(previous);
      if (timer !== previous) {
        await storage.writeTimer(timer);
      }
      dispatch(timerStored(timer));
      return timer;
    }),
  );

export const loadTimer = () => updateTimer(timer => timer);

export const startTimer = details =>
  updateTimer(timer => openInterval({ ...timer, details }, Date.now()));

export const pauseTimer = () =>
  updateTimer(timer => closeInterval(timer, Date.now()));

export const resumeTimer = () =>
  updateTimer(timer => openInterval(timer, Date.now()));

export const setTimerDetails = details =>
  updateTimer(timer => ({ ...timer, details }));

export const correctTimerInterval = interval =>
  updateTimer(timer => replaceInterval(timer, interval));

export const discardTimer = () => updateTimer(resetTimer);

/** Resolves to the saved entries. If saving fails or the app is killed, the timer stays paused. */
export const stopTimer = () => async dispatch => {
  const timer = await dispatch(pauseTimer());
  const entries = buildTimerEntries(timer, Date.now());
  for (const { id, ...changes } of entries) {
    await dispatch(saveRecord({ entityType: 'timeEntry', id, changes }));
  }
  await dispatch(discardTimer());
  return entries;
};
