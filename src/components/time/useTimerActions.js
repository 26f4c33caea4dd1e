import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import { useTimer } from '../../features/time/timeHooks';
import { findOverlongInterval } from '../../features/time/timer';
import {
  correctTimerInterval,
  pauseTimer,
  resumeTimer,
  stopTimer,
} from '../../features/time/timerThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { TimerEndSheet } from './TimerEndSheet';

const describeSavedEntries = entries => {
  if (entries.length === 0) {
    return 'Less than a minute, so nothing was saved';
  }
  const hours = formatHours(sumMinutes(entries));
  return entries.length === 1
    ? `${hours} saved`
    : `${hours} saved as ${entries.length} entries`;
};

/**
 * `toggle` (pause or resume) and `stop` are `{icon, label, onPress}`. A caller that offers
 * `stop` also renders `endSheet`.
 */
export const useTimerActions = () => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { timer, status } = useTimer();
  const [overlongInterval, setOverlongInterval] = useState(null);

  const pause = useAsyncAction(() => dispatch(pauseTimer()));
  const resume = useAsyncAction(() => dispatch(resumeTimer()));

  const saveEntries = async () =>
    showToast(describeSavedEntries(await dispatch(stopTimer())));

  const stop = useAsyncAction(async () => {
    const interval = findOverlongInterval(timer, Date.now());
    if (interval) {
      setOverlongInterval(interval);
    } else {
      await saveEntries();
    }
  });

  const closeEndSheet = () => setOverlongInterval(null);

  const saveCorrectedEntries = async endedAt => {
    await dispatch(correctTimerInterval({ ...overlongInterval, endedAt }));
    await saveEntries();
    closeEndSheet();
  };

  return {
    toggle:
      status === 'running'
        ? { icon: 'pause', label: 'Pause', onPress: pause }
        : { icon: 'play-arrow', label: 'Resume', onPress: resume },
    stop: { icon: 'stop', label: 'Stop', onPress: stop },
    endSheet: overlongInterval && (
      <TimerEndSheet
        interval={overlongInterval}
        onSubmit={saveCorrectedEntries}
        onClose={closeEndSheet}
      />
    ),
  };
};
