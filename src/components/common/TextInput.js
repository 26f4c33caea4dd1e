import { useLayoutEffect, useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { MAX_FONT_SCALE, typography } from '../../constants/fonts';

/**
 * A borderless input in the app's typeface. Inside an overlay, `value` arrives
 * one commit after the keystroke; `pendingText` covers that commit, in which
 * the native input would otherwise be reverted and lose its caret position.
 */
export const TextInput = ({ value, onChangeText, style, ...props }) => {
  const [pendingText, setPendingText] = useState(null);

  useLayoutEffect(() => setPendingText(null), [pendingText]);

  const handleChangeText = text => {
    setPendingText(text);
    onChangeText(text);
  };

  return (
    <NativeTextInput
      value={pendingText ?? value ?? ''}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      onChangeText={handleChangeText}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // A lineHeight would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: typography.field.fontFamily,
    fontSize: typography.field.fontSize,
    color: colors.text,
  },
});
