import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { AMOUNT_DECIMALS, isDecimal } from '../../utils/decimal';
import { Text, Touchable } from '../common';
import { TextField } from './TextField';
import { useParsedText } from './useParsedText';

const INTEGER_PATTERN = /^-?\d{1,15}$/;
const THREE_DIGIT_SUFFIX_PATTERN = /[.,]\d{3}$/;

const toggleSign = text => (text.startsWith('-') ? text.slice(1) : `-${text}`);

const SignButton = props => (
  <Touchable label="Change sign" style={styles.signButton} {...props}>
    <Text variant="barTitle" color="brand">
      ±
    </Text>
  </Touchable>
);

/**
 * `onChange` receives a decimal string, `emptyValue` for an empty input, or the
 * text as typed if it is not a number. `allowNegative` adds a sign button,
 * because the decimal keypad of iOS has no minus key.
 */
export const DecimalField = ({
  value,
  onChange,
  onBlur,
  emptyValue = '',
  minDecimals = 0,
  allowNegative = false,
  convertValue = String,
  hint,
  ...props
}) => {
  const { parseDecimal, formatDecimalInput } = useFormat();

  const input = useParsedText({
    value,
    onChange,
    onBlur,
    parseText: text =>
      text.trim() === ''
        ? emptyValue
        : convertValue(parseDecimal(text) ?? text),
    formatValue: current =>
      isDecimal(String(current))
        ? formatDecimalInput(current, minDecimals)
        : (current ?? ''),
  });

  const ambiguousValue =
    THREE_DIGIT_SUFFIX_PATTERN.test(input.value) && parseDecimal(input.value);
  const parsedText = ambiguousValue
    ? formatDecimalInput(ambiguousValue, minDecimals)
    : input.value;

  return (
    <TextField
      selectTextOnFocus
      inputMode="decimal"
      autoCorrect={false}
      maxLength={24}
      hint={parsedText === input.value ? hint : `Read as ${parsedText}`}
      accessory={
        allowNegative && (
          <SignButton
            disabled={props.disabled}
            onPress={() => input.onChange(toggleSign(input.value))}
          />
        )
      }
      {...input}
      {...props}
    />
  );
};

export const MoneyField = props => {
  const { currencySymbol } = useFormat();
  return (
    <DecimalField
      suffix={currencySymbol}
      minDecimals={AMOUNT_DECIMALS}
      {...props}
    />
  );
};

export const PercentField = props => <DecimalField suffix="%" {...props} />;

/** `onChange` receives a number, `emptyValue` for an empty input, or a string that is not an integer. */
export const IntegerField = props => (
  <DecimalField
    inputMode="numeric"
    emptyValue={null}
    convertValue={decimal =>
      INTEGER_PATTERN.test(decimal) ? Number(decimal) : decimal
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  signButton: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
