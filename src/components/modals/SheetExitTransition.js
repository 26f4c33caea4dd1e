import { useImperativeHandle, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/spacing';
import { startTransition } from './startTransition';

const EXIT_TIMING = {
  toValue: 0,
  duration: 180,
  easing: Easing.out(Easing.quad),
};

/**
 * Slides an empty panel out where a sheet closed. The sheet's content unmounts
 * at once, so it never renders a record that its own action deleted.
 */
export const SheetExitTransition = ({ ref }) => {
  const [opacity] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() => new Animated.Value(0));

  useImperativeHandle(
    ref,
    () => ({
      start: sheetHeight => {
        opacity.setValue(1);
        translateY.setValue(-sheetHeight);
        startTransition(opacity, EXIT_TIMING);
        startTransition(translateY, EXIT_TIMING);
      },
    }),
    [opacity, translateY],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[styles.scrim, { opacity }]} />
      <Animated.View style={[styles.panel, { transform: [{ translateY }] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  scrim: { height: '100%', backgroundColor: colors.scrim },
  panel: {
    height: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
