import {
  buildContact,
  formatAddress,
  getBillingAddress,
  listEmailAddresses,
} from '../../../features/contacts/contactRules';
import { searchContacts } from '../../../features/contacts/contactsSelectors';
import { sortByName } from '../../../utils/sorting';

const ADDRESS = {
  type: 'billing',
  street: 'Ring 1',
  zip: '1010',
  city: 'Wien',
  country: 'AT',
};

describe('formatAddress', () => {
  it('omits the home country', () => {
    expect(formatAddress(ADDRESS, 'AT')).toBe('Ring 1, 1010 Wien');
  });

  it('names a foreign country', () => {
    expect(formatAddress(ADDRESS, 'DE')).toBe('Ring 1, 1010 Wien, Austria');
  });

  it('skips absent fields', () => {
    expect(formatAddress({ city: 'Wien' }, 'DE')).toBe('Wien');
  });
});

it('prefers the billing address to an earlier one', () => {
  const contact = buildContact({
    addresses: [{ type: 'delivery', city: 'Graz' }, ADDRESS],
  });
  expect(getBillingAddress(contact)).toBe(ADDRESS);
});

it('lists each e-mail address once', () => {
  const contact = buildContact({
    email: 'a@example.com',
    persons: [{ email: 'b@example.com' }, { email: 'a@example.com' }, {}],
  });
  expect(listEmailAddresses(contact)).toEqual([
    'a@example.com',
    'b@example.com',
  ]);
});

it('sorts names ignoring letter case and accents', () => {
  const contacts = ['Zeller', 'Özdemir', 'adler', 'Berg'].map(name =>
    buildContact({ name }),
  );
  expect(sortByName(contacts).map(contact => contact.name)).toEqual([
    'adler',
    'Berg',
    'Özdemir',
    'Zeller',
  ]);
});

it.each(['muller', 'wien müller', 'petra', '0301234'])(
  'finds a contact by "%s"',
  query => {
    const contact = buildContact({
      name: 'Müller Bau',
      phone: '030 / 12 34',
      addresses: [ADDRESS],
      persons: [{ name: 'Petra' }],
    });
    expect(
      searchContacts([buildContact({ name: 'Berg' }), contact], query),
    ).toEqual([contact]);
  },
);
