import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const TAP_DISTANCE = 8;
const PAGING_DISTANCE = 70;
const PAGING_VELOCITY = 0.4;

const animateToRest = translateX =>
  Animated.spring(translateX, {
    toValue: 0,
    bounciness: 0,
    useNativeDriver: true,
  }).start();

/**
 * Tracks a horizontal drag in `translateX`, the offset of the page at `index`.
 * A long or fast drag calls `onIndexChange`; a tap or a pinch calls `onZoom`.
 */
export const useSwipePaging = options => {
  const { index, width } = options;
  const optionsRef = useRef(options);
  const releaseOffsetRef = useRef(0);
  const [translateX] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    const step = index - optionsRef.current.index;
    optionsRef.current = options;
    if (Math.abs(step) === 1) {
      // The new page starts where it was as a neighbor.
      translateX.setValue(step * width + releaseOffsetRef.current);
      releaseOffsetRef.current = 0;
      animateToRest(translateX);
    }
  });

  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderStart: (_event, { numberActiveTouches }) => {
        if (numberActiveTouches > 1) {
          optionsRef.current.onZoom?.();
        }
      },
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderRelease: (_event, { dx, dy, vx }) => {
        const { current } = optionsRef;
        const isTap = Math.hypot(dx, dy) < TAP_DISTANCE;
        const isSwipe =
          Math.abs(dx) > PAGING_DISTANCE || Math.abs(vx) > PAGING_VELOCITY;
        const nextIndex = current.index - Math.sign(dx);
        animateToRest(translateX);
        if (isTap) {
          current.onZoom?.();
        } else if (isSwipe && nextIndex >= 0 && nextIndex < current.pageCount) {
          releaseOffsetRef.current = dx;
          current.onIndexChange(nextIndex);
        }
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => animateToRest(translateX),
    }),
  );

  return { translateX, panHandlers };
};
