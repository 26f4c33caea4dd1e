import { VatRateField } from '../../../components/company/VatRateField';
import { FormSelectField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { useCompany } from '../../../features/company/companyHooks';
import { useRecords } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { ProductSection } from './ProductSection';

const DEFAULT_ACCOUNT_LABEL = 'Usual sales account';

export const TaxSection = ({ fields }) => {
  const { formatPercent } = useFormat();
  const { defaultVat, taxTreatment } = useCompany();
  const chargesVat = taxTreatment !== 'exempt';
  const accountOptions = useRecords('account')
    .filter(account => account.type === 'revenue')
    .map(({ id, number, name }) => ({ value: id, label: `${number} ${name}` }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const summary = joinDetails([
    chargesVat && formatPercent(fields.vatRate ?? defaultVat[0] ?? '0'),
    accountOptions.find(({ value }) => value === fields.revenueAccountId)
      ?.label ?? DEFAULT_ACCOUNT_LABEL,
  ]);

  return (
    <ProductSection
      title={chargesVat ? 'VAT and account' : 'Account'}
      summary={summary}
    >
      {chargesVat && <VatRateField name="vatRate" nullable />}
      <FormSelectField
        name="revenueAccountId"
        label="Revenue account"
        options={accountOptions}
        clearLabel={DEFAULT_ACCOUNT_LABEL}
      />
    </ProductSection>
  );
};
