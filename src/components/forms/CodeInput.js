import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import { Text, TextInput } from '../common';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { useFieldFocus } from './useFieldFocus';

/** One invisible input covers the digit boxes, so paste and one-time-code autofill work. */
export const CodeInput = ({
  ref,
  label = 'Code',
  length = 6,
  value = '',
  onChange,
  onComplete,
  error,
  disabled,
  autoFocus = true,
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const { frameRef, inputRef, scrollToField } = useFieldFocus(ref);
  const activeIndex = Math.min(value.length, length - 1);

  const handleChangeText = text => {
    const code = text.replace(/\D/g, '').slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  };

  const handleFocus = () => {
    setIsFocused(true);
    scrollToField();
  };

  return (
    <FieldFrame ref={frameRef} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                getFieldBoxStyle({
                  isFocused: isFocused && index === activeIndex,
                  error,
                  disabled,
                }),
                styles.box,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          caretHidden
          aria-label={label}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          readOnly={disabled}
          value={value}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: 0,
  },
  // iOS excludes views with an opacity below 0.01 from hit testing.
  input: { width: '100%', opacity: 0.02, color: colors.transparent },
});
