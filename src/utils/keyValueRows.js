export const toKeyValueRows = map =>
  Object.entries(map ?? {}).map(([key, value]) => ({ key, value }));

/** Trims keys and values, and drops rows without a key. */
export const toKeyValueMap = rows =>
  Object.fromEntries(
    rows
      .map(row => [row.key.trim(), row.value.trim()])
      .filter(([key]) => key !== ''),
  );

/** Returns a message for the user if `toKeyValueMap` would lose a value of `rows`. */
export const validateKeyValueRows = rows => {
  const seenKeys = new Set();
  for (const row of rows ?? []) {
    const key = row.key.trim();
    if (key === '' && row.value.trim() !== '') {
      return `Give “${row.value.trim()}” a name.`;
    }
    if (key !== '' && seenKeys.has(key.toLowerCase())) {
      return `“${key}” is listed twice.`;
    }
    seenKeys.add(key.toLowerCase());
  }
  return undefined;
};
