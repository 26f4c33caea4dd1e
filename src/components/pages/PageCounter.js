import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { Text } from '../common';

export const PageCounter = ({ pageNumber, pageCount, bottomInset }) => (
  <View
    aria-hidden
    style={[styles.counter, { bottom: bottomInset + spacing.lg }]}
  >
    <Text variant="badge" color="onBrand">
      {pageNumber} / {pageCount}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDark,
    opacity: 0.9,
    pointerEvents: 'none',
  },
});
