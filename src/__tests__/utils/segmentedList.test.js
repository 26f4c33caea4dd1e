import fc from 'fast-check';
import { createLookup, filterList, joinLists } from '../../utils/segmentedList';

const isEven = value => value % 2 === 0;
const isPositive = value => value > 0;

it('joins and filters lists as the array methods do', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer())), lists => {
      expect(
        filterList(filterList(joinLists(lists), isEven), isPositive),
      ).toEqual(lists.flat().filter(isEven).filter(isPositive));
    }),
  );
});

it('calls a predicate only for the items of a replaced segment', () => {
  const predicate = jest.fn(isEven);
  const retainedItems = [1, 2];
  filterList(joinLists([retainedItems, [3, 4]]), predicate);
  predicate.mockClear();

  filterList(joinLists([retainedItems, [3, 6]]), predicate);

  expect(predicate.mock.calls).toEqual([[3], [6]]);
});

it('returns the same array for the same list and predicate', () => {
  const list = [1, 2];

  expect(filterList(list, isEven)).toBe(filterList(list, isEven));
});

it('looks up the items of a key in all segments', () => {
  const listByParity = createLookup(isEven);

  expect(listByParity(joinLists([[1, 2], [3], [4, 6]]), true)).toEqual([
    2, 4, 6,
  ]);
});
