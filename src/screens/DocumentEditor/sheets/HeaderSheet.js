import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '../../../components/forms';
import { getDocumentTitle } from '../../../features/documents/documentTypes';
import {
  ContactField,
  DateFields,
  PriceFields,
  TextFields,
} from '../components/HeaderFields';

const HEADER_FIELDS = [
  'contactId',
  'subject',
  'date',
  'dueDate',
  'serviceStartDate',
  'serviceEndDate',
  'introText',
  'closingText',
  'buyerReference',
  'taxTreatment',
  'priceMode',
  'fixedPrice',
];

const pickFields = (source, fields) =>
  Object.fromEntries(fields.map(field => [field, source[field]]));

export const HeaderSheet = ({
  editor: { document, applyChanges },
  onClose,
}) => {
  const form = useForm({ defaultValues: pickFields(document, HEADER_FIELDS) });

  const saveHeader = async values => {
    const changedFields = HEADER_FIELDS.filter(
      field => values[field] !== form.formState.defaultValues[field],
    );
    if (changedFields.length > 0) {
      await applyChanges(pickFields(values, changedFields));
    }
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={`${getDocumentTitle(document)} details`}
      submitLabel="Save"
      onSubmit={saveHeader}
      onClose={onClose}
    >
      <ContactField type={document.type} />
      <FormTextField
        name="subject"
        label="Subject"
        placeholder="Such as Repainting the stairwell"
      />
      <DateFields type={document.type} />
      <TextFields />
      <PriceFields hasFixedPrice={document.fixedPrice !== null} />
    </FormSheet>
  );
};
