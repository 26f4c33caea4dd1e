import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'];

export const Skeleton = ({ width = '100%', height = 14, style }) => (
  <View style={[styles.block, { width, height }, style]} />
);

export const ListSkeleton = ({ rowCount = 6 }) => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    aria-busy
    style={styles.card}
  >
    {Array.from({ length: rowCount }, (_, index) => (
      <View
        key={index}
        style={[styles.row, { opacity: 1 - index / (rowCount + 2) }]}
      >
        <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
        <View style={styles.lines}>
          <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
          <Skeleton width="40%" height={10} />
        </View>
        <Skeleton width={56} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  block: { borderRadius: radius.field, backgroundColor: colors.border },
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
});
