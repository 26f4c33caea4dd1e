import { createSearchFilter } from '../../utils/search';

const CONTACTS = [
  { name: 'Café Müller', street: 'Hauptstraße 3' },
  { name: 'Mill Lane Estates', street: null },
];
const filterContacts = createSearchFilter(contact => [
  contact.name,
  contact.street,
]);

it.each([
  ['letter case', 'MÜLLER'],
  ['accents', 'cafe'],
  ['word order', 'haupt muller'],
  ['the spelling of ß', 'strasse'],
])('ignores %s', (_description, query) => {
  expect(filterContacts(CONTACTS, query)).toEqual([CONTACTS[0]]);
});

it('requires every word of the query', () => {
  expect(filterContacts(CONTACTS, 'cafe lane')).toEqual([]);
});
