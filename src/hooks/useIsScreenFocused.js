import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but returns true outside a navigator instead of throwing. */
export const useIsScreenFocused = () => {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    listener => {
      const removers = navigation
        ? ['focus', 'blur'].map(eventName =>
            navigation.addListener(eventName, listener),
          )
        : [];
      return () => removers.forEach(removeListener => removeListener());
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};
