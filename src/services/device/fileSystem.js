import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;
const FILE_SCHEME = 'file://';

// react-native-blob-util takes plain paths; images, uploads and the share sheet take URIs.
export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(FILE_SCHEME, ''));

/** On Android, unlink rejects when the path is missing. */
export const deleteIfExists = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const createDirectory = async path => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // mkdir rejects when the directory exists, also when a concurrent call has just created it.
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
};

/** cp and mv need the parent directory and, on iOS, reject when the target exists. */
export const prepareTargetPath = async path => {
  await createDirectory(path.slice(0, path.lastIndexOf('/')));
  await deleteIfExists(path);
};

export const copyFile = async (sourceUri, targetPath) => {
  await prepareTargetPath(targetPath);
  await fs.cp(convertUriToPath(sourceUri), targetPath);
  return convertPathToUri(targetPath);
};
