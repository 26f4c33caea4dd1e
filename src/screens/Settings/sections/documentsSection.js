import { useMemo } from 'react';
import { FormIntegerField, FormSelectField } from '../../../components/forms';
import { MAX_TERM_DAYS } from '../../../constants/limits';
import { createFormat } from '../../../context/FormatContext';
import { useCompany } from '../../../features/company/companyHooks';
import { LOCALE_OPTIONS } from '../../../features/company/companyOptions';
import { listTimeZoneOptions } from '../../../features/company/countries';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../utils/text';

const EXAMPLE_AMOUNT = '1234.5';

const listLocaleOptions = (currency, exampleDate) =>
  LOCALE_OPTIONS.map(option => {
    const { formatMoney, formatDate } = createFormat(option.value, currency);
    return {
      ...option,
      subtitle: joinDetails([
        formatMoney(EXAMPLE_AMOUNT),
        formatDate(exampleDate),
      ]),
    };
  });

const DocumentFields = () => {
  const { currency, timeZone } = useCompany();
  const today = useToday();
  const localeOptions = useMemo(
    () => listLocaleOptions(currency, today),
    [currency, today],
  );
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone),
    [timeZone],
  );

  return (
    <>
      <FormSelectField
        name="locale"
        label="Document language"
        options={localeOptions}
        hint="Also sets how amounts and dates are written."
      />
      <FormSelectField
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        searchable
      />
      <FormIntegerField
        name="offerValidityDays"
        label="Offers are valid for"
        suffix="days"
        min={1}
        max={MAX_TERM_DAYS}
        required="Enter a number of days."
      />
    </>
  );
};

export const documentsSection = {
  title: 'Language and dates',
  icon: 'translate',
  Fields: DocumentFields,
  summarize: company =>
    LOCALE_OPTIONS.find(option => option.value === company.locale)?.label,
  toFormValues: ({ locale, timeZone, offerValidityDays }) => ({
    locale,
    timeZone,
    offerValidityDays,
  }),
};
