import { useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back action while `isEnabled`. The handler that was enabled last takes precedence. */
export const useHardwareBack = (isEnabled, onBack) => {
  const onBackRef = useRef(onBack);

  useLayoutEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
