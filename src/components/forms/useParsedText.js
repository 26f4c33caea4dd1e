import { useState } from 'react';

/**
 * Connects a text input to a parsed `value`. The input shows the text as typed
 * until it blurs or `value` is changed elsewhere, and `formatValue(value)` otherwise.
 */
export const useParsedText = ({
  value,
  parseText,
  formatValue,
  onChange,
  onBlur,
}) => {
  const [draft, setDraft] = useState(null);
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (value !== draft?.value) {
      setDraft(null);
    }
  }

  return {
    value: draft?.text ?? formatValue(value),
    onChange: text => {
      const parsedValue = parseText(text);
      setDraft({ text, value: parsedValue });
      onChange(parsedValue);
    },
    onBlur: event => {
      setDraft(null);
      onBlur?.(event);
    },
  };
};
