import { Animated, StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { Icon, Text } from '../common';

// The card is centered in a taller frame, so it stays under the finger at any font size.
const FRAME_HEIGHT = 120;

/** The card that follows the finger. It belongs in a view with the bounds of the list. */
export const DragPreview = ({ title, caption, translateY }) => (
  <Animated.View style={[styles.frame, { transform: [{ translateY }] }]}>
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onBrand" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onBrandMuted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <Icon name="drag-indicator" size={22} color="accent" />
    </View>
  </Animated.View>
);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -FRAME_HEIGHT / 2,
    right: spacing.lg,
    width: '54%',
    height: FRAME_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
