import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Text } from '../common';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const FieldError = ({ label, message }) => {
  useErrorAnnouncement(label ? `${label}: ${message}` : message);
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
};

/** Puts `label` above a control and `error`, or else `hint`, below it. */
export const FieldFrame = ({ ref, label, error, hint, style, children }) => (
  <View ref={ref} collapsable={false} style={[styles.frame, style]}>
    {Boolean(label) && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error) && <FieldError label={label} message={error} />}
    {!error && Boolean(hint) && (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    )}
  </View>
);

/** Returns the style of a field's bordered box. */
export const getFieldBoxStyle = ({ isFocused, error, disabled }) => [
  styles.box,
  isFocused && styles.focused,
  Boolean(error) && styles.invalid,
  disabled && styles.disabled,
];

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  // The padding shrinks as the border grows, so the text stays in position.
  focused: {
    paddingHorizontal: spacing.md - 1,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.divider },
});
