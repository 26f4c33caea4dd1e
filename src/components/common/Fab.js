import { StyleSheet } from 'react-native';
import { colors, shadows } from '../../constants/colors';
import { radius, sizes } from '../../constants/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating action button. Screen positions it through its `fab` prop. */
export const Fab = ({ label, icon = 'add', onPress }) => (
  <Touchable
    label={label}
    onPress={onPress}
    style={styles.button}
    pressedStyle={styles.pressed}
  >
    <Icon name={icon} size={28} color="accent" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
  pressed: { backgroundColor: colors.brandMid, transform: [{ scale: 0.95 }] },
});
