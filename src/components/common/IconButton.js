import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../constants/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The default `color` of the icon buttons below the provider. */
export const IconColorContext = createContext('text');

export const IconButton = ({ icon, color, size = 24, style, ...props }) => {
  const defaultColor = useContext(IconColorContext);
  return (
    <Touchable
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? defaultColor} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.45 },
});
