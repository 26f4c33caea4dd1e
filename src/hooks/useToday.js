import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../utils/dates';

/** Returns the device's calendar date and re-renders when it changes. */
export const useToday = () => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timer;
    const updateToday = () => {
      setToday(getToday());
      clearTimeout(timer);
      timer = setTimeout(updateToday, moment().endOf('day').diff(moment()) + 1);
    };
    updateToday();
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
};
