import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { getMaxTextLength } from '../../utils/validation';
import { Row, Text, TextInput } from '../common';
import { IsCollapsedContext } from '../common/CollapsibleSection';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { useReturnKey } from './FocusOrder';
import { useFieldFocus } from './useFieldFocus';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
};

/** `suffix` and `accessory` follow the text inside the box, and `trailing` follows the box. Other props go to the TextInput. */
export const TextField = ({
  ref,
  label,
  hideLabel = false,
  value,
  onChange,
  error,
  hint,
  kind = 'text',
  multiline = false,
  maxLength = getMaxTextLength(multiline),
  disabled = false,
  selectTextOnFocus = false,
  suffix,
  accessory,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const isCollapsed = useContext(IsCollapsedContext);
  const { frameRef, inputRef, scrollToField } = useFieldFocus(ref);
  const returnKeyProps = useReturnKey(inputRef, !disabled && !isCollapsed);

  const handleFocus = event => {
    setIsFocused(true);
    scrollToField();
    // iOS applies selectTextOnFocus only to the focus() command, not to autoFocus.
    if (selectTextOnFocus && value) {
      inputRef.current?.setSelection?.(0, value.length);
    }
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      style={style}
    >
      <Row>
        <View
          style={[getFieldBoxStyle({ isFocused, error, disabled }), styles.box]}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || hint || undefined}
            value={value}
            readOnly={disabled}
            multiline={multiline}
            maxLength={maxLength}
            // The platform can select after the first keystroke, which the second would then replace.
            selectTextOnFocus={
              selectTextOnFocus && !isFocused && Boolean(value)
            }
            style={multiline && styles.multiline}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            {...INPUT_PROPS_BY_KIND[kind]}
            {...(!multiline && returnKeyProps)}
            {...inputProps}
          />
          {Boolean(suffix) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.suffix}
            >
              {suffix}
            </Text>
          )}
          {Boolean(accessory) && (
            <View style={styles.accessory}>{accessory}</View>
          )}
        </View>
        {trailing}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1 },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: 11,
    paddingBottom: 11,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '45%' },
  accessory: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
