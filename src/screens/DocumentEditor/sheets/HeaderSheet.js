import { useForm, useWatch } from 'react-hook-form';
import { FormSheet, FormTextField } from '../../../components/forms';
import { useCurrentPricesPrompt } from '../../../components/positions/useCurrentPricesPrompt';
import { DOCUMENT_TYPES } from '../../../features/documents/documentTypes';
import { pickChangedFields } from '../../../utils/recordFields';
import {
  DateFields,
  PriceFields,
  TextFields,
} from '../components/HeaderFields';
import { PartyFields, TypeField } from '../components/PartyFields';

const HEADER_FIELDS = [
  'type',
  'contactId',
  'siteId',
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

export const HeaderSheet = ({
  editor: { document, positions, applyChanges },
  onClose,
}) => {
  const form = useForm({
    defaultValues: Object.fromEntries(
      HEADER_FIELDS.map(field => [field, document[field]]),
    ),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const offerCurrentPrices = useCurrentPricesPrompt();
  const { label, priceSide } = DOCUMENT_TYPES[type];
  const isCreditingInvoice =
    type === 'creditNote' && Boolean(document.sourceDocId);

  const saveHeader = async values => {
    const changes = pickChangedFields(form.formState.defaultValues, values);
    if (changes.contactId && priceSide === 'sell') {
      const { current, changedCount, isDeclined } = await offerCurrentPrices(
        positions,
        changes.contactId,
      );
      if (changedCount > 0 && !isDeclined) {
        changes.positions = current;
      }
    }
    await applyChanges(changes);
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={`${label} details`}
      onSubmit={saveHeader}
      onClose={onClose}
    >
      <TypeField document={document} />
      <PartyFields type={type} isContactLocked={isCreditingInvoice} />
      <FormTextField
        name="subject"
        label="Subject"
        placeholder="Such as Repainting the stairwell"
      />
      <DateFields type={type} />
      <TextFields />
      {priceSide !== null && (
        <PriceFields
          hasFixedPrice={document.fixedPrice !== null}
          isTaxTreatmentLocked={isCreditingInvoice}
        />
      )}
    </FormSheet>
  );
};
