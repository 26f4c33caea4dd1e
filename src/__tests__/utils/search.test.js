import fc from 'fast-check';
import { createSearchFilter } from '../../utils/search';
import { filterList, joinLists } from '../../utils/segmentedList';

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
  ['decomposed accents', 'Mu\u0308ller'],
  ['word order', 'haupt muller'],
  ['the spelling of ß', 'strasse'],
])('ignores %s', (_description, query) => {
  expect(filterContacts(CONTACTS, query)).toEqual([CONTACTS[0]]);
});

it('requires every word of the query', () => {
  expect(filterContacts(CONTACTS, 'cafe lane')).toEqual([]);
});

it('does not match a word across two items', () => {
  const filterItems = createSearchFilter(({ name }) => [name]);

  expect(filterItems([{ name: 'a' }, { name: 'b' }], 'ab')).toEqual([]);
});

it('accepts a query of thousands of words', () => {
  const query = Array.from({ length: 5000 }, (_value, index) => index).join(
    ' ',
  );

  expect(filterContacts(CONTACTS, query)).toEqual([]);
});

it('matches a naive search for any sequence of queries on a filtered, segmented list', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'abc '), maxLength: 6 });
  const items = fc.record({ name: texts, isListed: fc.boolean() });
  const isListed = item => item.isListed;
  const filterItems = createSearchFilter(({ name }) => [name]);

  fc.assert(
    fc.property(
      fc.array(fc.array(items)),
      fc.array(texts),
      (lists, queries) => {
        const list = filterList(joinLists(lists), isListed);

        expect(queries.map(query => filterItems(list, query))).toEqual(
          queries.map(query =>
            lists
              .flat()
              .filter(isListed)
              .filter(({ name }) =>
                query.split(' ').every(term => name.includes(term)),
              ),
          ),
        );
      },
    ),
    { numRuns: 500 },
  );
});

it('reads no item for a query on a part of a prepared list', async () => {
  const getFields = jest.fn(({ name }) => [name]);
  const filterItems = createSearchFilter(getFields);
  await filterItems.prepareItems(CONTACTS);
  getFields.mockClear();

  filterItems(
    filterList(CONTACTS, ({ street }) => street),
    'cafe',
  );

  expect(getFields).not.toHaveBeenCalled();
});
