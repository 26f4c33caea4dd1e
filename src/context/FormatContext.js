import { createContext, useContext, useMemo } from 'react';
import { createDateFormat } from '../utils/dateFormat';
import { createNumberFormat } from '../utils/numberFormat';

const DEFAULT_LOCALE = 'en-GB';
const DEFAULT_CURRENCY = 'EUR';

export const createFormat = (
  locale = DEFAULT_LOCALE,
  currency = DEFAULT_CURRENCY,
) => ({
  locale,
  currency,
  ...createNumberFormat(locale, currency),
  ...createDateFormat(locale),
});

const FormatContext = createContext(createFormat());

export const FormatProvider = ({ locale, currency, children }) => {
  const format = useMemo(
    () => createFormat(locale, currency),
    [locale, currency],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};

export const useFormat = () => useContext(FormatContext);
