import { AccessibilityInfo, Animated } from 'react-native';

/** Animates `value` with the timing `config`, or skips to its end if the user prefers reduced motion. */
export const startTransition = async (value, config) => {
  Animated.timing(value, { ...config, useNativeDriver: true }).start();
  if (await AccessibilityInfo.isReduceMotionEnabled()) {
    value.setValue(config.toValue);
  }
};
