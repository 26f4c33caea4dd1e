import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/spacing';

/** `progress` is clamped to the range 0 to 1. */
export const ProgressBar = ({ progress, label, onBrand = false }) => {
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onBrand && styles.trackOnBrand]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOnBrand: { backgroundColor: colors.onBrandTrack },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
