import { formatWithMask } from 'react-native-mask-input';
import { TextField } from './TextField';
import { useParsedText } from './useParsedText';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];

// No two-digit hour starts with 3 to 9, so "730" means 07:30.
const applyTimeMask = text =>
  formatWithMask({
    text: text.replace(/^([3-9]|\d(?=\D))/, '0$1'),
    mask: TIME_MASK,
  }).masked;

/** `onChange` receives 'HH:mm', or the text as typed while it is incomplete. "16" means 16:00. */
export const TimeField = ({ value, onChange, onBlur, ...props }) => {
  const input = useParsedText({
    value,
    onChange,
    onBlur,
    parseText: text => text.replace(/^(\d\d):?$/, '$1:00'),
    formatValue: current => current ?? '',
  });

  return (
    <TextField
      selectTextOnFocus
      inputMode="numeric"
      placeholder="HH:MM"
      {...input}
      onChange={text => input.onChange(applyTimeMask(text))}
      {...props}
    />
  );
};
