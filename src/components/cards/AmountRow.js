import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { Text } from '../common';

export const AmountRow = ({
  label,
  amount,
  color,
  strong = false,
  large = false,
}) => {
  const variant = strong ? 'bodyStrong' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={large ? 'title' : variant} color={color} align="right">
        {amount}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: 3,
  },
  // The amount wraps below a label that leaves no room for it on one line.
  label: { flexGrow: 1, flexShrink: 1 },
});
