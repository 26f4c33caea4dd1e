import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const DRAG_START_DISTANCE = 6;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 0.8;

/** Tracks a downward drag in `dragOffset` and calls `onClose` after a long or fast one. */
export const useDragToClose = onClose => {
  const onCloseRef = useRef(onClose);
  const dragDistanceRef = useRef(0);
  const [dragOffset] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  const [{ panHandlers }] = useState(() => {
    const resetOffset = () =>
      Animated.spring(dragOffset, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start(() => {
        dragDistanceRef.current = 0;
      });

    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_event, { dy }) => {
        dragDistanceRef.current = Math.max(dy, 0);
        dragOffset.setValue(dragDistanceRef.current);
      },
      onPanResponderRelease: (_event, { dy, vy }) => {
        // The offset is reset either way, because onClose may keep the sheet open.
        resetOffset();
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
          onCloseRef.current();
        }
      },
      onPanResponderTerminate: resetOffset,
    });
  });

  return { dragOffset, dragDistanceRef, panHandlers };
};
