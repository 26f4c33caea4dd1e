import isEqual from 'fast-deep-equal';

const indexItems = (items, getKey) =>
  new Map((items ?? []).map(item => [getKey(item), item]));

/**
 * Merges two edits of a list item by item. An item that both sides changed
 * differently keeps its local value and is listed in `conflicts`; null is a removal.
 */
export const mergeLists = ({ base, local, server }, getKey) => {
  const [baseItems, localItems, serverItems] = [base, local, server].map(
    items => indexItems(items, getKey),
  );
  const items = [];
  const conflicts = [];
  for (const itemKey of new Set([
    ...localItems.keys(),
    ...serverItems.keys(),
  ])) {
    const baseValue = baseItems.get(itemKey) ?? null;
    const localValue = localItems.get(itemKey) ?? null;
    const serverValue = serverItems.get(itemKey) ?? null;
    items.push(isEqual(localValue, baseValue) ? serverValue : localValue);
    if (isConflicting({ baseValue, localValue, serverValue })) {
      conflicts.push({ itemKey, localValue, serverValue });
    }
  }
  return { items: items.filter(item => item !== null), conflicts };
};

/** Reports whether both sides changed a value, with different results. */
export const isConflicting = ({ baseValue, localValue, serverValue }) =>
  !isEqual(localValue, baseValue) &&
  !isEqual(serverValue, baseValue) &&
  !isEqual(serverValue, localValue);

/** Replaces, appends or, if `item` is null, removes the item with `itemKey`. */
export const setListItem = (items, { itemKey, item }, getKey) =>
  [...indexItems(items, getKey).set(itemKey, item).values()].filter(
    other => other !== null,
  );
