import { toDecimalString } from './decimal';

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
// Inner groups of two digits are the Indian notation, as in 12,34,567.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

const normalizeDigits = (text, decimalSeparator) => {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  const isGroupSeparator =
    ambiguousSeparator && ambiguousSeparator !== decimalSeparator;
  if (UNGROUPED_PATTERN.test(text) && !isGroupSeparator) {
    return text.replace(',', '.');
  }
  const match = GROUPED_PATTERN.exec(text);
  return match && `${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`;
};

/**
 * Parses typed `text` into a decimal string, or null if it is not a number.
 * Comma and point both separate decimals. `decimalSeparator` decides only the
 * ambiguous case of one separator before exactly three digits, as in "1,190".
 */
export const parseDecimalText = (text, decimalSeparator) => {
  const trimmedText = text.trim();
  const sign = /^[-−]/.test(trimmedText) ? '-' : '';
  const digits = normalizeDigits(
    trimmedText.replace(/^[-−+]\s*/, ''),
    decimalSeparator,
  );
  return digits && toDecimalString(sign + digits);
};
