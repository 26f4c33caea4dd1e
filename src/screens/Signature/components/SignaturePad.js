import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/common';
import { FieldFrame } from '../../../components/forms';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import {
  appendPoint,
  buildStrokePath,
} from '../../../features/documents/signatureStrokes';

/** `value` is a list of strokes, each a list of [x, y] points. */
export const SignaturePad = ({ value, onChange, error }) => {
  const [activeStroke, setActiveStroke] = useState([]);
  // Several touch events can arrive before the next render.
  const strokeRef = useRef([]);

  const extendStroke = touch => {
    strokeRef.current = appendPoint(strokeRef.current, touch);
    setActiveStroke(strokeRef.current);
  };

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onFinalize: () => {
      if (strokeRef.current.length > 0) {
        onChange([...value, strokeRef.current]);
      }
      strokeRef.current = [];
      setActiveStroke([]);
    },
  });

  return (
    <FieldFrame error={error} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          style={[styles.pad, Boolean(error) && styles.invalid]}
        >
          <View style={styles.baseline}>
            <Text variant="caption" color="textSecondary">
              Sign here with your finger
            </Text>
          </View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Path
              d={[...value, activeStroke].map(buildStrokePath).join('')}
              fill="none"
              stroke={colors.brandDark}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pad: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    margin: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.fieldBorder,
  },
});
