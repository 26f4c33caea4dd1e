import { createFakeStorage } from './fakeStorage';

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
