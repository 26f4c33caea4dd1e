import { StyleSheet } from 'react-native';
import { MAX_ROW_LINE_COUNT } from '../../constants/fonts';
import { spacing } from '../../constants/spacing';
import { Icon, Text, Touchable } from '../common';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { useFieldFocus } from './useFieldFocus';

/** Looks like a field, shows `text` and leaves opening a picker to `onPress`. */
export const PickerField = ({
  ref,
  label,
  text,
  placeholder = 'Choose',
  icon = 'expand-more',
  error,
  hint,
  disabled,
  style,
  onPress,
}) => {
  const { frameRef } = useFieldFocus(ref);
  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      error={error}
      hint={hint}
      style={style}
    >
      <Touchable
        label={text ? `${label}: ${text}` : label}
        accessibilityHint={error || hint || undefined}
        disabled={disabled}
        style={getFieldBoxStyle({ error, disabled })}
        onPress={onPress}
      >
        <Text
          variant="field"
          color={text ? 'text' : 'placeholder'}
          numberOfLines={MAX_ROW_LINE_COUNT}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, marginVertical: spacing.sm },
});
