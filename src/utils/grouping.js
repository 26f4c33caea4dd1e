/** Maps each result of `getKey` to its items, in their order. */
export const groupBy = (items, getKey) => {
  const itemsByKey = {};
  for (const item of items) {
    const key = getKey(item);
    itemsByKey[key] ??= [];
    itemsByKey[key].push(item);
  }
  return itemsByKey;
};
