import { useController, useWatch } from 'react-hook-form';
import {
  CollapsibleSection,
  SegmentedControl,
} from '../../../components/common';
import {
  FieldRow,
  FormDateField,
  FormMoneyField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms';
import { useCompany } from '../../../features/company/companyHooks';
import {
  getTaxTreatmentLabel,
  TAX_TREATMENT_OPTIONS,
} from '../../../features/company/taxTreatments';
import { getDefaultTermDays } from '../../../features/documents/documentBuilders';
import {
  DOCUMENT_TYPES,
  getDueDateWording,
} from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';
import { formatCount } from '../../../utils/text';

const PRICE_MODE_OPTIONS = [
  { value: 'net', label: 'excl. VAT' },
  { value: 'gross', label: 'incl. VAT' },
];

const buildNotBeforeRule = (startField, message) => ({
  validate: (date, values) =>
    !date || !values[startField] || date >= values[startField] || message,
});

export const DateFields = ({ type }) => {
  const company = useCompany();
  const contact = useRecord('contact', useWatch({ name: 'contactId' }));
  const dueDateWording = getDueDateWording(type);
  const termDays = getDefaultTermDays({ type, contact, company });

  return (
    <>
      <FieldRow>
        <FormDateField name="date" label="Date" required="Enter a date." />
        {dueDateWording && (
          <FormDateField
            name="dueDate"
            label={dueDateWording.label}
            placeholder={
              termDays === undefined
                ? 'Open'
                : `In ${formatCount(termDays, 'day')}`
            }
            rules={buildNotBeforeRule(
              'date',
              'This is before the document’s date.',
            )}
          />
        )}
      </FieldRow>
      {DOCUMENT_TYPES[type].hasServicePeriod && (
        <FieldRow>
          <FormDateField name="serviceStartDate" label="Work from" />
          <FormDateField
            name="serviceEndDate"
            label="Work until"
            rules={buildNotBeforeRule(
              'serviceStartDate',
              'This is before the work starts.',
            )}
          />
        </FieldRow>
      )}
    </>
  );
};

export const TextFields = () => (
  <CollapsibleSection
    title="Texts"
    summary="Intro, closing, customer’s reference"
  >
    <FormTextField name="introText" label="Intro text" multiline />
    <FormTextField name="closingText" label="Closing text" multiline />
    <FormTextField name="buyerReference" label="Customer’s reference" />
  </CollapsibleSection>
);

export const PriceFields = ({ hasFixedPrice, isTaxTreatmentLocked }) => {
  const [taxTreatment, fixedPrice] = useWatch({
    name: ['taxTreatment', 'fixedPrice'],
  });
  const { field: priceMode } = useController({ name: 'priceMode' });

  return (
    <CollapsibleSection
      title="VAT and fixed price"
      summary={getTaxTreatmentLabel(taxTreatment)}
      initiallyExpanded={hasFixedPrice}
    >
      <FormSelectField
        name="taxTreatment"
        label="VAT treatment"
        disabled={isTaxTreatmentLocked}
        options={TAX_TREATMENT_OPTIONS}
        getRowProps={option => ({ subtitle: option.description })}
      />
      <FormMoneyField
        name="fixedPrice"
        label="Fixed price"
        hint="The difference from the lines prints as its own line."
        emptyValue={null}
        positive
      />
      {fixedPrice !== null && taxTreatment === 'standard' && (
        <SegmentedControl
          options={PRICE_MODE_OPTIONS}
          value={priceMode.value}
          onChange={priceMode.onChange}
        />
      )}
    </CollapsibleSection>
  );
};
