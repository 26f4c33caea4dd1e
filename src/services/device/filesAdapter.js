import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createId } from '../../utils/ids';
import {
  convertPathToUri,
  copyFile,
  deleteIfExists,
  prepareTargetPath,
} from './fileSystem';

const { fs } = ReactNativeBlobUtil;
const DOWNLOAD_TIMEOUT_MS = 60000;

const resolvePath = path => `${fs.dirs.DocumentDir}/${path}`;

/** The picker returns a content:// URI on Android, which is readable only for a short time. */
const copyPickedFile = async ({ uri, name, type, size }) => {
  const fileName = name ?? 'import';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copy picked file ${fileName}: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: fileName,
    mimeType: type ?? 'application/octet-stream',
    size,
  };
};

const pickFile = async () => {
  try {
    const [pickedFile] = await pick();
    return await copyPickedFile(pickedFile);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const buildResponseError = async (url, response) => {
  const { status } = response.info();
  const error = new Error(`download ${url}: status ${status}`);
  // A proxy may answer with a body that is not JSON.
  const data = await response.json().catch(() => null);
  error.response = { status, data };
  return error;
};

/** Downloads to a temporary file first, so that `path` never holds a partial or error body. */
const downloadFile = async ({ url, headers, data, path }) => {
  const temporaryPath = `${fs.dirs.CacheDir}/download-${createId()}`;
  try {
    const client = ReactNativeBlobUtil.config({
      path: temporaryPath,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const response = await (data
      ? client.fetch(
          'POST',
          url,
          { ...headers, 'Content-Type': 'application/json' },
          JSON.stringify(data),
        )
      : client.fetch('GET', url, headers));
    if (response.info().status >= 300) {
      throw await buildResponseError(url, response);
    }
    const targetPath = resolvePath(path);
    await prepareTargetPath(targetPath);
    await fs.mv(temporaryPath, targetPath);
    return convertPathToUri(targetPath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
};

const findFile = async path => {
  const absolutePath = resolvePath(path);
  return (await fs.exists(absolutePath))
    ? convertPathToUri(absolutePath)
    : null;
};

export const filesAdapter = {
  pickFile,
  downloadFile,
  findFile,
  storeFile: ({ sourceUri, path }) => copyFile(sourceUri, resolvePath(path)),
  deletePath: path => deleteIfExists(resolvePath(path)),
  createUploadPart: async ({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType,
  }),
};
