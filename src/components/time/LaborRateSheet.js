import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '../../context/FormatContext';
import { calculateUnitPricing } from '../../features/catalog/pricing';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { calculateLineNet } from '../../features/positions/lineNet';
import {
  buildTimePositions,
  isHourlyRate,
} from '../../features/time/timeBilling';
import { formatHours, sumMinutes } from '../../features/time/timeEntryRules';
import {
  QUANTITY_DECIMALS,
  sumDecimals,
  toDecimalOrZero,
  toDecimalString,
} from '../../utils/decimal';
import { getLanguage } from '../../utils/locale';
import { sortByName } from '../../utils/sorting';
import { formatCount, joinDetails } from '../../utils/text';
import { AmountRow } from '../cards';
import { Stack } from '../common';
import { FormMoneyField, FormSelectField, FormSheet } from '../forms';

/** The catalog's hourly labor items, priced for the contact. */
const useHourlyRates = contactId => {
  const context = usePricingContext(contactId);
  return useMemo(
    () =>
      sortByName(context.products.filter(isHourlyRate)).map(product => ({
        product,
        ...calculateUnitPricing(product, context),
      })),
    [context],
  );
};

const getInitialValues = rates =>
  rates.length === 1
    ? { productId: rates[0].product.id, unitPrice: rates[0].unitPrice }
    : { productId: null, unitPrice: '' };

/** Asks for an hourly rate, and passes the positions for `entries` to `onSubmit`. */
export const LaborRateSheet = ({
  entries,
  contactId,
  onSubmit,
  children,
  ...sheetProps
}) => {
  const {
    locale,
    formatDate,
    formatDateInput,
    formatMoney,
    formatQuantity,
    formatUnitPrice,
  } = useFormat();
  const rates = useHourlyRates(contactId);
  // The catalog may finish loading after the sheet opens.
  const form = useForm({
    values: getInitialValues(rates),
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control: form.control });

  const buildPositions = ({ productId, unitPrice }) =>
    buildTimePositions(
      entries,
      {
        ...rates.find(({ product }) => product.id === productId),
        unitPrice: toDecimalString(toDecimalOrZero(unitPrice)),
      },
      // The description is printed, and formatDate has English month names.
      getLanguage(locale) === 'en' ? formatDate : formatDateInput,
    );
  const positions = buildPositions(values);

  const applyRate = (_productId, rate) => {
    if (rate) {
      form.setValue('unitPrice', rate.unitPrice, { shouldValidate: true });
    }
  };

  return (
    <FormSheet
      form={form}
      title="Choose the rate"
      subtitle={joinDetails([
        formatCount(entries.length, 'entry', 'entries'),
        formatHours(sumMinutes(entries)),
      ])}
      summary={
        <AmountRow
          large
          label="Net total"
          amount={formatMoney(sumDecimals(positions.map(calculateLineNet)))}
        />
      }
      onSubmit={submitted => onSubmit(buildPositions(submitted))}
      {...sheetProps}
    >
      {children}
      {rates.length > 0 && (
        <FormSelectField
          name="productId"
          label="Labor rate"
          placeholder="Choose from the catalog"
          clearLabel="Type my own rate"
          options={rates}
          getValue={({ product }) => product.id}
          getLabel={({ product }) => product.name}
          getRowProps={({ unitPrice, priceListName }) => ({
            subtitle: priceListName,
            amount: formatUnitPrice(unitPrice),
          })}
          onChange={applyRate}
        />
      )}
      <FormMoneyField
        name="unitPrice"
        label="Price per hour"
        required="Enter the price of one hour."
        maxDecimals={QUANTITY_DECIMALS}
      />
      <Stack gap="xs">
        {positions.map(position => (
          <AmountRow
            key={position.sort}
            label={joinDetails([
              position.text,
              formatQuantity(position.qty, position.unit),
            ])}
            amount={formatMoney(calculateLineNet(position))}
          />
        ))}
      </Stack>
    </FormSheet>
  );
};
