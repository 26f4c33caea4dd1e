import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { Divider, Touchable } from '../common';

export const Card = ({ padded = true, onPress, label, style, children }) => {
  const cardStyle = [
    styles.card,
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
export const ListCard = ({ style, children }) => (
  <Card padded={false} style={style}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider inset />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  pressed: { backgroundColor: colors.brandTint },
});
