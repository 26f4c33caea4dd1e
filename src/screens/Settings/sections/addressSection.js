import { AddressFields } from '../../../components/company/AddressFields';
import { FormTextField } from '../../../components/forms';
import { formatAddress } from '../../../features/contacts/contactRules';
import { trimFields } from '../../../utils/recordFields';

const AddressAndContactFields = () => (
  <>
    <AddressFields name="address" includesCountry={false} />
    <FormTextField name="phone" label="Phone" kind="phone" />
    <FormTextField
      name="email"
      label="E-mail"
      kind="email"
      hint="Customers’ replies go to this address."
      required="Enter the address that customers reply to."
    />
    <FormTextField name="website" label="Website" kind="url" />
  </>
);

export const addressSection = {
  title: 'Address and contact',
  icon: 'place',
  Fields: AddressAndContactFields,
  summarize: company => formatAddress(company.address) || 'No address yet',
  toFormValues: ({ address, phone, email, website }) => ({
    address: { street: '', zip: '', city: '', ...address },
    phone,
    email,
    website,
  }),
  toCompanyFields: values => ({
    ...values,
    address: trimFields(values.address),
  }),
};
