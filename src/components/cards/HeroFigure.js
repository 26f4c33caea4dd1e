import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { Badge, Icon, Text, Touchable } from '../common';

/** The key figure of a top bar or, with `onBrand` false, of a card. `children` precede the caption. */
export const HeroFigure = ({
  label,
  value,
  caption,
  badge,
  onPress,
  onBrand = true,
  children,
}) => {
  const color = onBrand ? 'onBrand' : 'text';
  const mutedColor = onBrand ? 'onBrandMuted' : 'textSecondary';

  const figure = (
    <>
      <Text variant="caption" color={mutedColor}>
        {label}
      </Text>
      <View style={[styles.valueRow, Boolean(badge) && styles.wrapping]}>
        <Text
          variant="figure"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.value}
        >
          {value}
        </Text>
        {Boolean(badge) && <Badge label={badge.label} tone={badge.tone} />}
        {Boolean(onPress) && <Icon name="chevron-right" color={color} />}
      </View>
    </>
  );

  return (
    <View style={Boolean(children) && styles.spaced}>
      {onPress ? (
        <Touchable label={`${label}: ${value}`} onPress={onPress}>
          {figure}
        </Touchable>
      ) : (
        <View accessible>{figure}</View>
      )}
      {children}
      {Boolean(caption) && (
        <Text variant="caption" color={mutedColor}>
          {caption}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  value: { flexShrink: 1 },
});
