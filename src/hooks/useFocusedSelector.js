import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Like `useSelector`, but reads a frozen state while the screen is covered, so
 * that an expensive `selector` does not run for edits made on other screens.
 */
export const useFocusedSelector = selector => {
  const store = useStore();
  const isFocused = useIsScreenFocused();
  const frozenState = useMemo(
    () => (isFocused ? null : store.getState()),
    [isFocused, store],
  );
  return useSelector(state => selector(frozenState ?? state));
};
