import { throwReadError, throwWriteError } from './storageErrors';

// Android reads a row through a 2 MB window, and a UTF-16 code unit takes up to 3 bytes.
const MAX_ROW_LENGTH = 400_000;
// SQLite binds at most 999 parameters.
const MAX_BATCH_SIZE = 500;
const PART_MARKER = '#';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

export const splitIntoBatches = items =>
  Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );

const splitIntoParts = text => {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_ROW_LENGTH;
    const end = HIGH_SURROGATE.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

const buildPartKeys = (key, partCount = 0) =>
  Array.from({ length: partCount }, (_, index) => key + PART_MARKER + index);

/**
 * Stores JSON values of any size in a key-value database of the device.
 * The row of a long value holds `#<partCount>`; its text is in `<key>#<index>`.
 */
export const createJsonDatabase = database => {
  const partCounts = new Map();

  const readParts = async (key, partCount) => {
    partCounts.set(key, partCount);
    const partKeys = buildPartKeys(key, partCount);
    const rows = await database.getMany(partKeys);
    return partKeys.map(partKey => rows[partKey]).join('');
  };

  const readValues = async keys => {
    const values = [];
    for (const batch of splitIntoBatches(keys)) {
      const rows = await database.getMany(batch);
      for (const key of batch) {
        const row = rows[key] ?? null;
        const text = row?.startsWith(PART_MARKER)
          ? await readParts(key, Number(row.slice(1)))
          : row;
        values.push(text === null ? undefined : JSON.parse(text));
      }
    }
    return values;
  };

  const buildRows = (key, text) => {
    const parts = text.length > MAX_ROW_LENGTH ? splitIntoParts(text) : [];
    // Surplus parts of a longer previous value are emptied.
    const partCount = Math.max(parts.length, partCounts.get(key) ?? 0);
    if (partCount > 0) {
      partCounts.set(key, partCount);
    }
    return [
      [key, parts.length > 0 ? PART_MARKER + parts.length : text],
      ...buildPartKeys(key, partCount).map((partKey, index) => [
        partKey,
        parts[index] ?? '',
      ]),
    ];
  };

  const writeRows = async (valuesByKey, toJson) =>
    database.setMany(
      Object.fromEntries(
        Object.entries(valuesByKey).flatMap(([key, value]) =>
          buildRows(key, toJson(value)),
        ),
      ),
    );

  const removeValues = async keys => {
    const rowKeys = keys.flatMap(key => [
      key,
      ...buildPartKeys(key, partCounts.get(key)),
    ]);
    for (const batch of splitIntoBatches(rowKeys)) {
      await database.removeMany(batch);
    }
  };

  const listKeys = async () =>
    (await database.getAllKeys()).filter(key => !key.includes(PART_MARKER));

  return {
    /** Resolves to the values in the order of `keys`; undefined for a missing one. */
    readValues: keys => readValues(keys).catch(throwReadError),
    /** Writes all values in one transaction. */
    writeValues: valuesByKey =>
      writeRows(valuesByKey, JSON.stringify).catch(throwWriteError),
    /** Like `writeValues`, for values that are already serialized. */
    writeJsonTexts: textsByKey =>
      writeRows(textsByKey, text => text).catch(throwWriteError),
    removeValues: keys => removeValues(keys).catch(throwWriteError),
    listKeys: () => listKeys().catch(throwReadError),
    clear: () => database.clear().catch(throwWriteError),
  };
};
