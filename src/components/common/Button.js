import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.onBrand, backgroundColor: colors.brand },
  outline: { color: colors.brand, backgroundColor: colors.card },
  danger: { color: colors.onBrand, backgroundColor: colors.danger },
  accent: { color: colors.brandDark, backgroundColor: colors.accent },
  onBrand: { color: colors.onBrand, backgroundColor: colors.onBrandSurface },
  text: { color: colors.brand },
  dangerText: { color: colors.danger },
  accentText: { color: colors.accent },
};

/** With large text, the title takes the width of the `icon`. */
export const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'medium',
  loading = false,
  disabled = false,
  style,
  ...props
}) => {
  const { color, backgroundColor } = VARIANTS[variant];
  const isSmall = size === 'small';
  const isTextLarge = useIsTextLarge();

  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        backgroundColor ? { backgroundColor } : styles.borderless,
        variant === 'outline' && styles.outline,
        isSmall && styles.small,
        loading && styles.loading,
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && !isTextLarge && Boolean(icon) && (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  borderless: { paddingHorizontal: spacing.sm },
  outline: { borderWidth: 1, borderColor: colors.brand },
  small: { minHeight: sizes.touchTarget },
  loading: { opacity: 0.8 },
  title: { flexShrink: 1 },
});
