import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, sizes, spacing } from '../../../constants/spacing';

/** Turns gold while purchase prices are visible. */
export const CustomerViewToggle = ({ value, onChange }) => {
  const color = value ? 'onBrand' : 'brandDark';
  return (
    <Touchable
      role="switch"
      label="Customer view"
      aria-checked={value}
      style={[styles.toggle, !value && styles.internal]}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'visibility-off' : 'visibility'}
        size={20}
        color={color}
      />
      <Text variant="chip" color={color} maxFontSizeMultiplier={1.2}>
        {value ? 'Customer view' : 'Costs shown'}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginRight: 10,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.brandMid,
  },
  internal: { backgroundColor: colors.accent },
});
