import { formatWithMask } from 'react-native-mask-input';
import { useFormat } from '../../context/FormatContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { isValidDate } from '../../utils/dates';
import { IconButton } from '../common';
import { CalendarSheet } from '../modals';
import { TextField } from './TextField';
import { useParsedText } from './useParsedText';

const applyDateMask = (text, pattern) => {
  const mask = [...pattern].map(character =>
    /[DMY]/.test(character) ? /\d/ : character,
  );
  // A single digit before a separator is a complete day or month, as in "1.2.2027".
  const paddedText = text.replace(/\b(\d)(?=\D)/g, '0$1');
  return formatWithMask({ text: paddedText, mask }).masked;
};

/** `onChange` receives 'YYYY-MM-DD', `emptyValue` for an empty input, or the text as typed if it is not a date. */
export const DateField = ({
  value,
  onChange,
  onBlur,
  emptyValue = null,
  minDate,
  maxDate,
  clearable,
  ...props
}) => {
  const { dateInputPattern, formatDateInput, parseDate } = useFormat();
  const calendar = useDisclosure();

  const input = useParsedText({
    value,
    onChange,
    onBlur,
    parseText: text => (text === '' ? emptyValue : (parseDate(text) ?? text)),
    formatValue: current =>
      isValidDate(current) ? formatDateInput(current) : (current ?? ''),
  });

  return (
    <>
      <TextField
        selectTextOnFocus
        inputMode="numeric"
        placeholder={dateInputPattern}
        accessory={
          <IconButton
            icon="calendar-today"
            label="Open calendar"
            accessibilityHint={props.label}
            size={20}
            color="textSecondary"
            disabled={props.disabled}
            onPress={calendar.open}
          />
        }
        {...input}
        onChange={text => input.onChange(applyDateMask(text, dateInputPattern))}
        {...props}
      />
      <CalendarSheet
        visible={calendar.visible}
        title={props.label}
        value={isValidDate(value) ? value : null}
        minDate={minDate}
        maxDate={maxDate}
        clearable={clearable}
        onChange={date => onChange(date ?? emptyValue)}
        onClose={calendar.close}
      />
    </>
  );
};
