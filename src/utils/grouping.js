/** Maps each result of `getKey` to its items, in their order. */
export const groupBy = (items, getKey) => {
  const itemsByKey = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  });
  return itemsByKey;
};

/**
 * Lists the groups of `groupBy` in the order of their string keys. Sorting keys needs
 * no comparator, whose calls dominate a sort on Hermes.
 */
export const listSortedGroups = itemsByKey =>
  [...itemsByKey.keys()].sort().map(key => itemsByKey.get(key));
