import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Returns the current timestamp, and re-renders every `intervalMs` while enabled and on screen. */
export const useNow = (intervalMs, isEnabled = true) => {
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const isActive = useIsScreenFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const interval = setInterval(requestRender, intervalMs);
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', requestRender);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs, isActive]);

  return Date.now();
};
