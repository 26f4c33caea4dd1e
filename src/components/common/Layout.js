import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';

/** A column. `gap` is a key of `spacing` or a number. */
export const Stack = ({ gap = 'md', align, style, ...props }) => (
  <View
    style={[{ gap: spacing[gap] ?? gap, alignItems: align }, style]}
    {...props}
  />
);

/** A row. With `fill`, the children share the width equally. */
export const Row = ({
  gap = 'md',
  fill = false,
  align = fill ? 'stretch' : 'center',
  justify,
  wrap = false,
  style,
  children,
  ...props
}) => (
  <View
    style={[
      styles.row,
      wrap && styles.wrap,
      { gap: spacing[gap] ?? gap, alignItems: align, justifyContent: justify },
      style,
    ]}
    {...props}
  >
    {fill
      ? Children.map(
          children,
          child => child && <View style={styles.cell}>{child}</View>,
        )
      : children}
  </View>
);

export const Divider = ({ inset = false }) => (
  <View style={[styles.divider, inset && styles.inset]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
});
