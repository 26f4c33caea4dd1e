import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { sizes } from '../../constants/spacing';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { Icon, Touchable } from '../common';

// Less than the distance at which a scroll view takes the touch: 8 on Android, 10 on iOS.
const ACTIVATION_DISTANCE = 5;

/** Drags its row, and calls `onPress` on a tap. It spans the row's height, so a touch's `y` is relative to the row. */
export const DragHandle = ({ rowId, dragHandlers, onPress, ...props }) => {
  const isDraggingRef = useRef(false);
  const hasMovedRef = useRef(false);
  const { startDrag, updateDrag, endDrag } = dragHandlers;

  const handleActivate = useLatestCallback(event => {
    hasMovedRef.current = true;
    isDraggingRef.current = startDrag(rowId, event);
  });

  // A stable config spares a native update each time the list recycles this row.
  const panConfig = useMemo(
    () => ({
      activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onBegin: () => {
        hasMovedRef.current = false;
      },
      onActivate: handleActivate,
      onUpdate: event => {
        if (isDraggingRef.current) {
          updateDrag(event);
        }
      },
      onDeactivate: event => {
        if (isDraggingRef.current) {
          isDraggingRef.current = false;
          endDrag(event);
        }
      },
    }),
    [handleActivate, updateDrag, endDrag],
  );
  const panGesture = usePanGesture(panConfig);

  // An unmounted gesture reports no end, as when a sync removes rows during a drag.
  useLayoutEffect(
    () => () => panConfig.onDeactivate({ canceled: true }),
    [panConfig],
  );

  const handlePress = () => {
    if (!hasMovedRef.current) {
      onPress();
    }
    hasMovedRef.current = false;
  };

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.handle}>
        <Touchable {...props} style={styles.button} onPress={handlePress}>
          <Icon name="drag-indicator" size={22} color="placeholder" />
        </Touchable>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: { alignSelf: 'stretch', width: sizes.touchTarget },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
