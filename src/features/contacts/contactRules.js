import { getCountryName } from '../company/countries';

export const ROLE_OPTIONS = [
  { value: 'customer', label: 'Customer', pluralLabel: 'Customers' },
  { value: 'prospect', label: 'Prospect', pluralLabel: 'Prospects' },
  { value: 'supplier', label: 'Supplier', pluralLabel: 'Suppliers' },
];

export const ADDRESS_TYPE_OPTIONS = [
  { value: 'billing', label: 'Billing' },
  { value: 'delivery', label: 'Delivery' },
  { value: 'other', label: 'Other' },
];

/** @returns {Omit<import('../../services/api/schema').ContactInput, 'version'>} */
export const buildContact = fields => ({
  name: '',
  roles: ['customer'],
  email: '',
  phone: '',
  persons: [],
  addresses: [],
  attributes: {},
  vatId: '',
  buyerReference: '',
  paymentTermDays: null,
  taxTreatment: null,
  ...fields,
});

export const formatRoles = contact =>
  ROLE_OPTIONS.filter(option => contact.roles.includes(option.value))
    .map(option => option.label)
    .join(', ');

/** Falls back to the first address, then to undefined. */
export const getBillingAddress = contact =>
  contact.addresses.find(address => address.type === 'billing') ??
  contact.addresses[0];

/** Formats one line. The country is appended only if `homeCountry` is given and differs. */
export const formatAddress = (
  { street, zip, city, country } = {},
  homeCountry = country,
) =>
  [
    street,
    [zip, city].filter(Boolean).join(' '),
    country !== homeCountry && getCountryName(country),
  ]
    .filter(Boolean)
    .join(', ');

/** The contact's own address comes first, then those of its persons. */
export const listEmailAddresses = contact => [
  ...new Set(
    [contact, ...contact.persons].map(({ email }) => email).filter(Boolean),
  ),
];
