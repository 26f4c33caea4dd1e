import { trimFields } from '../../utils/recordFields';
import { toKeyValueMap, toKeyValueRows } from '../forms';

export const buildPerson = fields => ({
  name: '',
  phone: '',
  email: '',
  ...fields,
});

export const buildAddress = fields => ({
  type: 'billing',
  street: '',
  zip: '',
  city: '',
  country: '',
  ...fields,
});

/** The form always has at least one address, so that its fields are visible without a tap. */
export const toContactFormValues = (contact, homeCountry = '') => ({
  name: contact.name,
  roles: contact.roles,
  phone: contact.phone,
  email: contact.email,
  addresses:
    contact.addresses.length > 0
      ? contact.addresses.map(buildAddress)
      : [buildAddress({ country: homeCountry })],
  persons: contact.persons.map(buildPerson),
  attributes: toKeyValueRows(contact.attributes),
  vatId: contact.vatId,
  buyerReference: contact.buyerReference,
  paymentTermDays: contact.paymentTermDays,
  taxTreatment: contact.taxTreatment,
});

/** Trims text and omits the addresses, persons and attributes that were left empty. */
export const toContactFields = values => ({
  ...trimFields(values),
  addresses: values.addresses
    .map(trimFields)
    .filter(address => address.street || address.zip || address.city),
  persons: values.persons
    .map(trimFields)
    .filter(person => person.name || person.phone || person.email),
  attributes: toKeyValueMap(values.attributes),
});
