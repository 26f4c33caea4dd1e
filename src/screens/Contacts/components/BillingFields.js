import { CollapsibleSection } from '../../../components/common';
import {
  FormIntegerField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms';
import { MAX_TERM_DAYS } from '../../../constants/limits';
import { useCompany } from '../../../features/company/companyHooks';
import {
  getTaxTreatmentLabel,
  TAX_TREATMENT_OPTIONS,
} from '../../../features/company/taxTreatments';
import { formatCount } from '../../../utils/text';

export const BillingFields = () => {
  const company = useCompany();
  const defaultTreatmentLabel = `As usual (${getTaxTreatmentLabel(company.taxTreatment)})`;

  return (
    <CollapsibleSection title="Invoicing" summary="VAT ID, payment terms, tax">
      <FormTextField name="vatId" label="VAT ID" kind="code" />
      <FormIntegerField
        name="paymentTermDays"
        label="Payment terms"
        suffix="days"
        min={0}
        max={MAX_TERM_DAYS}
        hint={`Leave empty for your usual ${formatCount(company.paymentTermDays, 'day')}.`}
      />
      <FormSelectField
        name="taxTreatment"
        label="Tax on new documents"
        options={TAX_TREATMENT_OPTIONS}
        placeholder={defaultTreatmentLabel}
        clearLabel={defaultTreatmentLabel}
      />
      <FormTextField
        name="buyerReference"
        label="Buyer reference"
        autoCapitalize="none"
        hint="Public bodies and large firms may ask for it on invoices."
      />
    </CollapsibleSection>
  );
};
