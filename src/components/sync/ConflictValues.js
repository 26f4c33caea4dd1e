import { Text } from '../common';

/** The fields that hold free text, which can be shown as it is. */
const TEXT_FIELD_LABELS = {
  bankName: 'Bank',
  bic: 'BIC',
  buyerReference: 'Customer reference',
  closingText: 'Closing text',
  description: 'Description',
  email: 'E-mail',
  iban: 'IBAN',
  introText: 'Opening text',
  label: 'Name',
  name: 'Name',
  number: 'Number',
  ownerName: 'Owner',
  phone: 'Phone',
  prefix: 'Prefix',
  subject: 'Subject',
  tagline: 'Your trade',
  taxId: 'Tax ID',
  text: 'Note',
  vatId: 'VAT ID',
  website: 'Website',
};

const quoteText = text => (text ? `“${text}”` : 'empty');

/** Shows both values of each conflicting text field. */
export const ConflictValues = ({ conflicts }) =>
  conflicts
    .filter(({ field }) => field in TEXT_FIELD_LABELS)
    .map(({ field, localValue, serverValue }) => (
      <Text key={field} variant="caption">
        {`${TEXT_FIELD_LABELS[field]}: ${quoteText(localValue)} here, ${quoteText(serverValue)} on the other device`}
      </Text>
    ));
