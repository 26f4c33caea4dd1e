import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a Pressable with a role, a label and press feedback. */
export const Touchable = ({
  label,
  role = 'button',
  disabled = false,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      disabled && disabledStyle,
      style,
      pressed && pressedStyle,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
