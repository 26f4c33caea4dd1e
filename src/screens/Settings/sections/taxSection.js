import { useWatch } from 'react-hook-form';
import {
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { useCompany } from '../../../features/company/companyHooks';
import { CURRENCY_OPTIONS } from '../../../features/company/companyOptions';
import { getCountryProfile } from '../../../features/company/countries';
import { joinDetails } from '../../../utils/text';
import { VatRatesField } from '../components/VatRatesField';

const TaxFields = () => {
  const { address, hasPostings } = useCompany();
  const { taxIdLabel } = getCountryProfile(address.country);
  const isExempt = useWatch({ name: 'isExempt' });
  return (
    <>
      <FormSelectField
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        searchable
        disabled={hasPostings}
        hint={
          hasPostings
            ? 'Fixed, because your books already have entries in it.'
            : undefined
        }
      />
      <FormTextField name="taxId" label={taxIdLabel} kind="code" />
      <FormSwitchField
        name="isExempt"
        label="I don’t charge VAT"
        hint="For a small or unregistered business. Your invoices say so."
      />
      {!isExempt && <VatRatesField name="defaultVat" />}
    </>
  );
};

const resolveTaxTreatment = (isExempt, currentTreatment) => {
  if (isExempt) {
    return 'exempt';
  }
  return currentTreatment === 'exempt' ? 'standard' : currentTreatment;
};

export const taxSection = {
  title: 'Tax and currency',
  icon: 'percent',
  Fields: TaxFields,
  summarize: (company, format) =>
    joinDetails([
      company.currency,
      company.taxTreatment === 'exempt'
        ? 'No VAT'
        : `VAT ${format.formatPercent(company.defaultVat[0] ?? '0')}`,
    ]),
  toFormValues: ({ currency, taxId, defaultVat, taxTreatment }) => ({
    currency,
    taxId,
    defaultVat,
    isExempt: taxTreatment === 'exempt',
  }),
  toCompanyFields: ({ isExempt, ...values }, company) => ({
    ...values,
    taxTreatment: resolveTaxTreatment(isExempt, company.taxTreatment),
  }),
};
