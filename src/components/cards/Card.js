import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { Divider, Touchable } from '../common';

/** `outlined` is for a white background, where the shadow alone shows no edge. */
export const Card = ({
  padded = true,
  outlined = false,
  onPress,
  label,
  style,
  children,
}) => {
  const cardStyle = [
    styles.card,
    outlined ? styles.outlined : styles.elevated,
    padded ? styles.padded : styles.clipped,
    style,
  ];
  return onPress ? (
    <Touchable
      label={label}
      style={cardStyle}
      pressedStyle={styles.pressed}
      onPress={onPress}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

/** A card of a few rows with dividers between them. Long lists use CardList. */
export const ListCard = ({ outlined, style, children }) => (
  <Card padded={false} outlined={outlined} style={style}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider inset />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  elevated: { boxShadow: shadows.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  pressed: { backgroundColor: colors.brandTint },
});
