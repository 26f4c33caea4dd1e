import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** Returns an animated value that runs from 0 to 1 after mounting. */
export const useEnterTransition = () => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
};
