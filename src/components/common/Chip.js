import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Chip = ({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  selected = false,
  pillStyle,
  ...props
}) => {
  const color = selected ? 'onBrand' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected, pillStyle]}>
        {Boolean(icon) && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="chip"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {Boolean(trailingIcon) && (
          <Icon name={trailingIcon} size={18} color={color} />
        )}
      </View>
    </Touchable>
  );
};

/** Opens a filter. `value` is the text of the active choice, which replaces `label`. */
export const FilterChip = ({ label, value, onPress, onClear }) => {
  const isClearable = Boolean(value && onClear);
  return (
    <View style={styles.filter}>
      <Chip
        label={value || label}
        accessibilityLabel={value ? `${label}: ${value}` : label}
        trailingIcon={isClearable ? undefined : 'expand-more'}
        selected={Boolean(value)}
        pillStyle={isClearable && styles.clearablePill}
        onPress={onPress}
      />
      {isClearable && (
        <IconButton
          icon="close"
          label={`Clear ${label.toLowerCase()} filter`}
          size={18}
          color="onBrand"
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
    </View>
  );
};

/** Scrolls from edge to edge of a padded parent, or wraps with `wrap`. */
export const ChipRow = ({ wrap = false, ...props }) =>
  wrap ? (
    <View style={styles.wrappingRow} {...props} />
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
      {...props}
    />
  );

export const ChoiceChips = ({ label, options, value, onChange, wrap }) => (
  <ChipRow role="radiogroup" aria-label={label} wrap={wrap}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.control,
    maxWidth: 260,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  filter: { justifyContent: 'center' },
  clearablePill: { paddingRight: sizes.touchTarget - spacing.xs },
  clearButton: { position: 'absolute', right: 0 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
