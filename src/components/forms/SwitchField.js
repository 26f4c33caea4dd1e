import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Icon, Text, Touchable } from '../common';
import { FieldFrame } from './FieldFrame';
import { useFieldFocus } from './useFieldFocus';

/** The whole row is the switch, which makes it one large target and one element for screen readers. */
export const SwitchField = ({
  ref,
  label,
  value,
  onChange,
  hint,
  error,
  disabled,
  style,
}) => {
  const { frameRef } = useFieldFocus(ref);
  const isOn = Boolean(value);

  return (
    <FieldFrame ref={frameRef} error={error} style={style}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={isOn}
        disabled={disabled}
        style={styles.row}
        onPress={() => onChange(!isOn)}
      >
        <View style={styles.texts}>
          <Text variant="bodyMedium">{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>
            {isOn && <Icon name="check" size={16} />}
          </View>
        </View>
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
