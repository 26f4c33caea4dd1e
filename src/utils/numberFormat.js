import {
  AMOUNT_DECIMALS,
  QUANTITY_DECIMALS,
  countDecimals,
  roundAmount,
  roundQuantity,
  toDecimal,
} from './decimal';
import { parseDecimalText } from './numberParsing';

const createFormatter = (locale, roundValue, options) => {
  const numberFormat = new Intl.NumberFormat(locale, options);
  // Rounding precedes the conversion to a float, and toFixed drops the sign of -0.
  return value =>
    numberFormat.format(Number(roundValue(value).toFixed())).replace('-', '−');
};

export const createNumberFormat = (locale, currency) => {
  const currencyOptions = {
    style: 'currency',
    currency,
    minimumFractionDigits: AMOUNT_DECIMALS,
  };
  const formatMoney = createFormatter(locale, roundAmount, {
    ...currencyOptions,
    maximumFractionDigits: AMOUNT_DECIMALS,
  });
  const formatUnitPrice = createFormatter(locale, roundQuantity, {
    ...currencyOptions,
    maximumFractionDigits: QUANTITY_DECIMALS,
  });
  const formatNumber = createFormatter(locale, roundQuantity, {
    maximumFractionDigits: QUANTITY_DECIMALS,
  });

  // Hermes on iOS has no formatToParts, so both symbols are read from samples.
  const decimalSeparator = formatNumber('1.5').charAt(1);
  const currencySymbol = formatMoney('0')
    .replace(/0[.,]00/, '')
    .trim();

  return {
    currencySymbol,
    decimalSeparator,
    formatMoney,
    formatUnitPrice,
    formatQuantity: (value, unit) =>
      unit ? `${formatNumber(value)} ${unit}` : formatNumber(value),
    formatPercent: value => `${formatNumber(value)}%`,
    formatDecimalInput: (value, minDecimals = 0) =>
      toDecimal(value)
        .toFixed(Math.max(minDecimals, countDecimals(value)))
        .replace('.', decimalSeparator),
    parseDecimal: text => parseDecimalText(text, decimalSeparator),
  };
};
