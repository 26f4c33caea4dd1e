import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { startTransition } from './startTransition';

/** Returns an animated value that runs from 0 to 1 after mounting. */
export const useEnterTransition = () => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    startTransition(progress, {
      toValue: 1,
      duration: 220,
      easing: Easing.out(Easing.cubic),
    });
    return () => progress.stopAnimation();
  }, [progress]);

  return progress;
};
