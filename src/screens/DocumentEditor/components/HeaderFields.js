import { useController, useFormContext, useWatch } from 'react-hook-form';
import {
  CollapsibleSection,
  Row,
  SegmentedControl,
} from '../../../components/common';
import { ContactPickerSheet } from '../../../components/contacts/ContactPickerSheet';
import {
  FormDateField,
  FormMoneyField,
  FormSelectField,
  FormTextField,
  PickerField,
} from '../../../components/forms';
import { useCompany } from '../../../features/company/companyHooks';
import {
  getTaxTreatmentLabel,
  TAX_TREATMENT_OPTIONS,
} from '../../../features/company/taxTreatments';
import {
  getContactDefaults,
  getDefaultTermDays,
} from '../../../features/documents/documentBuilders';
import {
  DOCUMENT_TYPES,
  getDueDateWording,
} from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatCount } from '../../../utils/text';

const PRICE_MODE_OPTIONS = [
  { value: 'net', label: 'excl. VAT' },
  { value: 'gross', label: 'incl. VAT' },
];

const buildNotBeforeRule = (startField, message) => ({
  validate: (date, values) =>
    !date || !values[startField] || date >= values[startField] || message,
});

export const ContactField = ({ type }) => {
  const { setValue } = useFormContext();
  const company = useCompany();
  const contact = useRecord('contact', useWatch({ name: 'contactId' }));
  const picker = useDisclosure();

  const selectContact = selected => {
    if (selected.id !== contact?.id) {
      Object.entries(getContactDefaults(selected, company)).forEach(
        ([field, value]) => setValue(field, value, { shouldDirty: true }),
      );
    }
  };

  return (
    <>
      <PickerField
        label="Contact"
        text={contact?.name}
        placeholder="Choose a contact"
        onPress={picker.open}
      />
      <ContactPickerSheet
        visible={picker.visible}
        selectedId={contact?.id}
        role={DOCUMENT_TYPES[type].contactRole}
        onSelect={selectContact}
        onClose={picker.close}
      />
    </>
  );
};

export const DateFields = ({ type }) => {
  const company = useCompany();
  const contact = useRecord('contact', useWatch({ name: 'contactId' }));
  const dueDateWording = getDueDateWording(type);

  return (
    <>
      <Row gap="md" align="flex-start" fill>
        <FormDateField name="date" label="Date" required="Enter a date." />
        {dueDateWording && (
          <FormDateField
            name="dueDate"
            label={dueDateWording.label}
            placeholder={`In ${formatCount(getDefaultTermDays({ type, contact, company }), 'day')}`}
            rules={buildNotBeforeRule(
              'date',
              'This is before the document’s date.',
            )}
          />
        )}
      </Row>
      <Row gap="md" align="flex-start" fill>
        <FormDateField name="serviceStartDate" label="Work from" />
        <FormDateField
          name="serviceEndDate"
          label="Work until"
          rules={buildNotBeforeRule(
            'serviceStartDate',
            'This is before the work starts.',
          )}
        />
      </Row>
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

export const PriceFields = ({ hasFixedPrice }) => {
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
