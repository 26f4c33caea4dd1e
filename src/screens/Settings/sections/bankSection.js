import { FormIntegerField, FormTextField } from '../../../components/forms';
import { MAX_TERM_DAYS } from '../../../constants/limits';
import {
  BIC_RULES,
  formatIban,
  IBAN_RULES,
  normalizeBankIdentifier,
} from '../../../features/company/bankAccount';
import { useCompany } from '../../../features/company/companyHooks';
import { getCountryProfile } from '../../../features/company/countries';

const BankFields = () => {
  const company = useCompany();
  const { bankCodeLabel } = getCountryProfile(company.address.country);
  // Stored values stay editable after a change of country, since documents print them.
  const hasAccountNumber = Boolean(
    bankCodeLabel || company.bankCode || company.bankAccountNumber,
  );
  const hasIban = Boolean(!bankCodeLabel || company.iban || company.bic);

  return (
    <>
      <FormTextField name="bankName" label="Bank" autoCapitalize="words" />
      {hasAccountNumber && (
        <>
          <FormTextField
            name="bankCode"
            label={bankCodeLabel ?? 'Bank code'}
            kind="code"
            keyboardType="numbers-and-punctuation"
          />
          <FormTextField
            name="bankAccountNumber"
            label="Account number"
            keyboardType="numeric"
          />
        </>
      )}
      {hasIban && (
        <>
          <FormTextField
            name="iban"
            label="IBAN"
            kind="code"
            rules={IBAN_RULES}
          />
          <FormTextField name="bic" label="BIC" kind="code" rules={BIC_RULES} />
        </>
      )}
      <FormIntegerField
        name="paymentTermDays"
        label="Invoices are due after"
        suffix="days"
        min={0}
        max={MAX_TERM_DAYS}
        required="Enter a number of days."
      />
    </>
  );
};

export const bankSection = {
  title: 'Bank and payment terms',
  icon: 'account-balance',
  Fields: BankFields,
  summarize: company =>
    formatIban(company.iban) ||
    company.bankAccountNumber ||
    'No bank account yet',
  toFormValues: ({
    bankName,
    iban,
    bic,
    bankCode,
    bankAccountNumber,
    paymentTermDays,
  }) => ({
    bankName,
    iban: formatIban(iban),
    bic,
    bankCode,
    bankAccountNumber,
    paymentTermDays,
  }),
  toCompanyFields: values => ({
    ...values,
    iban: normalizeBankIdentifier(values.iban),
    bic: normalizeBankIdentifier(values.bic),
  }),
};
