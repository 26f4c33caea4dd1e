import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import { useTimer } from '../../features/time/timeHooks';
import {
  pauseTimer,
  resumeTimer,
  stopTimer,
} from '../../features/time/timerThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const describeSavedEntries = entries => {
  if (entries.length === 0) {
    return 'Less than a minute, so nothing was saved';
  }
  const hours = formatHours(sumMinutes(entries));
  return entries.length === 1
    ? `${hours} saved`
    : `${hours} saved as ${entries.length} entries`;
};

/** Returns `{icon, label, onPress}` for pausing or resuming the timer, and for stopping it. */
export const useTimerActions = () => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { status } = useTimer();

  const pause = useAsyncAction(() => dispatch(pauseTimer()));
  const resume = useAsyncAction(() => dispatch(resumeTimer()));
  const stop = useAsyncAction(async () =>
    showToast(describeSavedEntries(await dispatch(stopTimer()))),
  );

  return {
    toggle:
      status === 'running'
        ? { icon: 'pause', label: 'Pause', onPress: pause }
        : { icon: 'play-arrow', label: 'Resume', onPress: resume },
    stop: { icon: 'stop', label: 'Stop', onPress: stop },
  };
};
