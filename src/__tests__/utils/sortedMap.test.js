import fc from 'fast-check';
import { getSegments } from '../../utils/segmentedList';
import { createSortedMap } from '../../utils/sortedMap';

const KEYS = [...'abcdefghijkl'];

it.each([
  ['ascending', false],
  ['descending', true],
])('lists each version in %s order', (_order, isDescending) => {
  const toggledKeys = fc.array(fc.constantFrom(...KEYS), { size: 'medium' });

  fc.assert(
    fc.property(toggledKeys, keys => {
      const sortedMap = createSortedMap({ isDescending, maxChunkLength: 3 });
      const currentKeys = new Set();
      const actualLists = [];
      const expectedLists = [];

      for (const key of keys) {
        if (currentKeys.delete(key)) {
          sortedMap.removeItem(key);
        } else {
          currentKeys.add(key);
          sortedMap.addItem(key, key);
        }
        const sortedKeys = [...currentKeys].sort();
        expectedLists.push(isDescending ? sortedKeys.reverse() : sortedKeys);
        actualLists.push(sortedMap.listItems());
      }

      expect(actualLists).toEqual(expectedLists);
    }),
  );
});

it('replaces one segment when an item is removed', () => {
  const sortedMap = createSortedMap({ maxChunkLength: 3 });
  KEYS.forEach(key => sortedMap.addItem(key, key));
  const previousSegments = getSegments(sortedMap.listItems());

  sortedMap.removeItem('e');

  expect(
    getSegments(sortedMap.listItems())
      .filter(segment => !previousSegments.includes(segment))
      .map(({ items }) => items),
  ).toEqual([['f']]);
});
