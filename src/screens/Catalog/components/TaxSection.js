import { AccountField } from '../../../components/accounting/AccountField';
import { VatRateField } from '../../../components/company/VatRateField';
import { FormField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { formatAccount } from '../../../features/accounting/accountRules';
import { useCompany } from '../../../features/company/companyHooks';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { ProductSection } from './ProductSection';

const DEFAULT_ACCOUNT_LABEL = 'Usual sales account';

export const TaxSection = ({ fields }) => {
  const { formatPercent } = useFormat();
  const { defaultVat, taxTreatment } = useCompany();
  const chargesVat = taxTreatment !== 'exempt';
  const account = useRecord('account', fields.revenueAccountId);
  const summary = joinDetails([
    chargesVat && formatPercent(fields.vatRate ?? defaultVat[0] ?? '0'),
    formatAccount(account) || DEFAULT_ACCOUNT_LABEL,
  ]);

  return (
    <ProductSection
      title={chargesVat ? 'VAT and account' : 'Account'}
      summary={summary}
    >
      {chargesVat && <VatRateField name="vatRate" nullable />}
      <FormField
        as={AccountField}
        name="revenueAccountId"
        label="Revenue account"
        types={['revenue']}
        clearLabel={DEFAULT_ACCOUNT_LABEL}
      />
    </ProductSection>
  );
};
