import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import { Skeleton } from '../common';
import { PAGE_MARGIN } from './pageGeometry';

const A4_ASPECT_RATIO = 210 / 297;
const TABLE_ROW_COUNT = 5;

export const PageSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    aria-busy
    style={styles.container}
  >
    <View style={styles.paper}>
      <Skeleton width="45%" />
      <View style={styles.section}>
        <Skeleton width="35%" height={7} />
        <Skeleton width="28%" height={7} />
        <Skeleton width="24%" height={7} />
      </View>
      <View style={styles.section}>
        <Skeleton width="32%" />
        <Skeleton height={16} />
        {Array.from({ length: TABLE_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={9} />
        ))}
      </View>
      <Skeleton width="50%" style={styles.total} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    padding: PAGE_MARGIN,
    backgroundColor: colors.backgroundDark,
  },
  paper: {
    aspectRatio: A4_ASPECT_RATIO,
    gap: spacing.xl,
    padding: spacing.xl + spacing.sm,
    backgroundColor: colors.card,
  },
  section: { gap: spacing.sm, marginTop: spacing.md },
  total: { alignSelf: 'flex-end' },
});
