import { createLocalFile, readBlob, selectFiles } from './localFiles.js';
import { storage } from './storage.js';

// Path → data URL. Like a file URI, and unlike a blob URL, it stays valid after a restart.
const database = storage.openDatabase('preview-files');

const encodeDataUrl = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const writeFile = async (path, blob) => {
  const uri = await encodeDataUrl(blob);
  await database.setItem(path, uri);
  return uri;
};

const createDownloadError = async response => {
  const { status, headers, url } = response;
  const isJson = headers.get('Content-Type')?.includes('json');
  const data = await (isJson ? response.json() : response.text());
  return Object.assign(new Error(`download ${url}: status ${status}`), {
    response: { status, data },
  });
};

export const files = {
  pickFile: async () => {
    const [file] = await selectFiles();
    return file ? createLocalFile(file) : null;
  },

  storeFile: async ({ sourceUri, path }) =>
    writeFile(path, await readBlob(sourceUri)),

  downloadFile: async ({ url, headers, data, path }) => {
    const response = await fetch(url, {
      headers,
      cache: 'no-store',
      ...(data && {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(data),
      }),
    });
    if (!response.ok) {
      throw await createDownloadError(response);
    }
    return writeFile(path, await response.blob());
  },

  findFile: path => database.getItem(path),

  deletePath: async path => {
    const filePaths = await database.getAllKeys();
    await database.removeMany(
      filePaths.filter(
        filePath => filePath === path || filePath.startsWith(`${path}/`),
      ),
    );
  },

  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
