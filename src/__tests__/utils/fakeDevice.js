const createFakeStorage = () => {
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

const createFakeFiles = () => {
  const paths = new Set();
  const buildUri = path => `file:///app/${path}`;
  const addFile = async ({ path }) => {
    paths.add(path);
    return buildUri(path);
  };
  return {
    paths,
    pickFile: jest.fn(async () => null),
    storeFile: jest.fn(addFile),
    downloadFile: jest.fn(addFile),
    findFile: async path => (paths.has(path) ? buildUri(path) : null),
    deletePath: async deletedPath =>
      [...paths]
        .filter(path => `${path}/`.startsWith(`${deletedPath}/`))
        .forEach(path => paths.delete(path)),
    createUploadPart: async ({ uri }) => uri,
  };
};

const createFakeConnectivity = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

/** An in-memory device. Pickers are Jest mocks that report a cancellation by default. */
export const createFakeDevice = () => ({
  storage: createFakeStorage(),
  files: createFakeFiles(),
  connectivity: createFakeConnectivity(),
  images: {
    capturePhoto: jest.fn(async () => null),
    pickImages: jest.fn(async () => []),
  },
  share: { shareFile: jest.fn(async () => {}) },
  location: {
    getCurrentPosition: jest.fn(async () => ({ lat: 52.52, lng: 13.405 })),
  },
  permissions: {
    isPermissionDenied: jest.fn(async () => false),
    openSettings: jest.fn(async () => {}),
  },
});
