import { toKeyValueMap, toKeyValueRows } from '../forms';

const trimFields = entry =>
  Object.fromEntries(Object.entries(entry).map(([field, text]) => [field, text.trim()]));

export const buildPerson = fields => ({ name: '', phone: '', email: '', ...fields });

export const buildAddress = fields => ({ type: 'billing', street: '', zip: '', city: '', country: '', ...fields });

/** The form always has at least one address, so that its fields are visible without a tap. */
export const toContactFormValues = (contact, homeCountry = '') => ({
  name: contact.name,
  roles: contact.roles,
  phone: contact.phone,
  email: contact.email,
  addresses: contact.addresses.length > 0 ? contact.addresses.map(buildAddress) : [buildAddress({ country: homeCountry })],
  persons: contact.persons.map(buildPerson),
  attributes: toKeyValueRows(contact.attributes),
  vatId: contact.vatId,
  buyerReference: contact.buyerReference,
  paymentTermDays: contact.paymentTermDays,
  taxTreatment: contact.taxTreatment,
});

/** Trims text and omits the addresses, persons and attributes that were left empty. */
export const toContactFields = ({ name, phone, email, vatId, buyerReference, ...values }) => ({
  ...values,
  ...trimFields({ name, phone, email, vatId, buyerReference }),
  addresses: values.addresses.map(trimFields).filter(address => address.street || address.zip || address.city),
  persons: values.persons.map(trimFields).filter(person => person.name || person.phone || person.email),
  attributes: toKeyValueMap(values.attributes),
});
