import fc from 'fast-check';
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

it('finds the same items whichever lists were searched before', () => {
  const items = ['ab', 'b', 'a', 'c', 'ca', 'bc'].map(name => ({ name }));
  const filterItems = createSearchFilter(({ name }) => [name]);

  fc.assert(
    fc.property(fc.shuffledSubarray(items), list => {
      expect(filterItems(list, 'a')).toEqual(
        list.filter(({ name }) => name.includes('a')),
      );
    }),
  );
});
