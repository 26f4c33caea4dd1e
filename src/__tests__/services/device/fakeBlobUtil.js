/**
 * In-memory react-native-blob-util with the stricter behavior of either platform: mkdir rejects an
 * existing directory, unlink a missing path, and cp and mv an existing target or a missing parent.
 */
export const files = new Map();
const directories = new Set();
export const fetchResponse = jest.fn();

const exists = path => files.has(path) || directories.has(path);

const copy = async (source, target) => {
  const parent = target.slice(0, target.lastIndexOf('/'));
  if (!files.has(source) || exists(target) || !directories.has(parent)) {
    throw new Error(`cannot copy ${source} to ${target}`);
  }
  files.set(target, files.get(source));
};

const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async path => exists(path),
  isDir: async path => directories.has(path),
  cp: copy,
  mv: async (source, target) => {
    await copy(source, target);
    files.delete(source);
  },
  mkdir: async path => {
    if (exists(path)) {
      throw new Error(`${path} already exists`);
    }
    directories.add(path);
  },
  unlink: async path => {
    if (!exists(path)) {
      throw new Error(`failed to delete ${path}`);
    }
    directories.delete(path);
    [...files.keys()]
      .filter(key => key === path || key.startsWith(`${path}/`))
      .forEach(key => files.delete(key));
  },
};

const config = ({ path }) => ({
  fetch: async (...request) => {
    const { status, body } = await fetchResponse(...request);
    files.set(path, body);
    return { info: () => ({ status }), json: async () => JSON.parse(body) };
  },
});

export const resetFileSystem = () => {
  files.clear();
  directories.clear();
};

export default { fs, config };
