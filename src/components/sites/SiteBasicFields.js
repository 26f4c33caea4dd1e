import { useFormContext, useWatch } from 'react-hook-form';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { getBillingAddress } from '../../features/contacts/contactRules';
import { useRecord } from '../../features/records/recordsHooks';
import { isBlank } from '../../utils/validation';
import { Chip, ChipRow } from '../common';
import { AddressFields } from '../company/AddressFields';
import { ContactField } from '../contacts/ContactField';
import { FormField, FormTextField } from '../forms';

const validateName = (name, { address }) =>
  isBlank(name) &&
  (isBlank(address.street) || address.street.length > NAME_MAX_LENGTH)
    ? 'Enter a name or a street.'
    : undefined;

export const SiteBasicFields = ({ showsContact = true }) => {
  const { setValue } = useFormContext();
  const [contactId, street] = useWatch({
    name: ['contactId', 'address.street'],
  });
  const contact = useRecord('contact', contactId);
  const contactAddress = contact && getBillingAddress(contact);

  const copyContactAddress = () =>
    ['street', 'zip', 'city', 'country'].forEach(field =>
      setValue(`address.${field}`, contactAddress[field] ?? '', {
        shouldDirty: true,
      }),
    );

  return (
    <>
      {showsContact && (
        <FormField as={ContactField} name="contactId" clearLabel="No contact" />
      )}
      <FormTextField
        name="name"
        label="Site name"
        placeholder={street || 'Leave empty to use the street'}
        maxLength={NAME_MAX_LENGTH}
        rules={{ validate: validateName }}
      />
      {Boolean(contactAddress) && (
        <ChipRow wrap>
          <Chip
            icon="content-copy"
            label="Use contact’s address"
            onPress={copyContactAddress}
          />
        </ChipRow>
      )}
      <AddressFields name="address" />
    </>
  );
};
