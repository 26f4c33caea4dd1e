import {
  FormField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms';
import { ImageField } from '../../../components/media/ImageField';
import { NAME_MAX_LENGTH } from '../../../constants/limits';
import {
  COUNTRY_OPTIONS,
  detectCountry,
  getCountryName,
} from '../../../features/company/countries';
import { joinDetails } from '../../../utils/text';

const BusinessFields = () => (
  <>
    <FormTextField
      name="name"
      label="Company name"
      autoCapitalize="words"
      maxLength={NAME_MAX_LENGTH}
      required="Enter your company’s name."
    />
    <FormSelectField
      name="country"
      label="Country"
      options={COUNTRY_OPTIONS}
      searchable
      required="Choose your country."
    />
    <FormTextField
      name="tagline"
      label="Your trade"
      placeholder="Painting and plastering"
    />
    <FormTextField name="ownerName" label="Owner" kind="name" />
    <FormField as={ImageField} name="logoUrl" label="Logo" />
  </>
);

export const businessSection = {
  title: 'Name and logo',
  icon: 'storefront',
  Fields: BusinessFields,
  summarize: company =>
    joinDetails([company.name, getCountryName(company.address.country)]),
  toFormValues: ({ name, tagline, ownerName, logoUrl, address }) => ({
    name,
    tagline,
    ownerName,
    logoUrl,
    country: address.country ?? '',
  }),
  suggestFormValues: company => ({
    country: company.address.country || detectCountry(),
  }),
  toCompanyFields: ({ country, ...values }, company) => ({
    ...values,
    address: { ...company.address, country },
  }),
};
