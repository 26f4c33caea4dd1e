import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  disabled,
}) => {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isTextLarge && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="chip"
              color={isSelected ? 'onBrand' : 'brand'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.brandTint,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.brand },
});
