import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectToken } from '../auth/authSelectors';
import { storageFailed } from '../sync/syncSlice';
import { buildTimerEntries, getTimerStatus, IDLE_TIMER } from './timer';
import { selectTimer } from './timerSlice';
import { loadTimer } from './timerThunks';

const TOTALS_REFRESH_INTERVAL_MS = 15_000;

/** Returns `{timer, status}`. The timer is idle until it is read from storage. */
export const useTimer = () => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const storedTimer = useSelector(selectTimer);

  useEffect(() => {
    if (token && !storedTimer) {
      dispatch(loadTimer()).catch(error => dispatch(storageFailed(error)));
    }
  }, [dispatch, storedTimer, token]);

  const timer = storedTimer ?? IDLE_TIMER;
  return { timer, status: getTimerStatus(timer) };
};

/** The timer's work so far as unsaved entries, for totals that include it. */
export const useTimerEntries = () => {
  const { timer, status } = useTimer();
  const now = useNow(TOTALS_REFRESH_INTERVAL_MS, status === 'running');
  return buildTimerEntries(timer, now);
};
