import { useController } from 'react-hook-form';
import { useFormat } from '../../context/FormatContext';
import { useCompany } from '../../features/company/companyHooks';
import { SelectField } from '../forms';

/** Picks one of the company's VAT rates. With `nullable`, null follows the company's default rate. */
export const VatRateField = ({ name, label = 'VAT', nullable = false }) => {
  const { defaultVat } = useCompany();
  const { formatPercent } = useFormat();
  const { field, fieldState } = useController({ name });
  const defaultLabel = `Usual rate (${formatPercent(defaultVat[0] ?? '0')})`;
  const options = [...new Set([...defaultVat, field.value])]
    .filter(Boolean)
    .map(rate => ({ value: rate, label: formatPercent(rate) }));

  return (
    <SelectField
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      placeholder={defaultLabel}
      clearLabel={nullable ? defaultLabel : undefined}
    />
  );
};
