/** An in-memory `device.storage`. */
export const createFakeStorage = () => {
  const databases = new Map();
  const storage = {
    /** Rows by database name. */
    databases,
    /** Called with the database name and the rows. Throw from it to fail the write. */
    beforeWrite: () => {},
    openDatabase(name) {
      if (!databases.has(name)) {
        databases.set(name, new Map());
      }
      const rows = databases.get(name);
      return {
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        setMany: async entries => {
          storage.beforeWrite(name, entries);
          Object.entries(entries).forEach(([key, value]) =>
            rows.set(key, value),
          );
        },
        removeMany: async keys => keys.forEach(key => rows.delete(key)),
        getAllKeys: async () => [...rows.keys()],
        clear: async () => rows.clear(),
      };
    },
  };
  return storage;
};
