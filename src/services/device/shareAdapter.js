import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { copyFile, deleteIfExists } from './fileSystem';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

/**
 * Shares a copy in the cache directory, the only private directory that the library's Android
 * file provider exposes. The name of the copy is the name that the recipient sees.
 */
const shareFile = async ({ uri, name, mimeType }) => {
  const directory = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/shared`;
  const fileName = name.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  await deleteIfExists(directory);
  const url = await copyFile(uri, `${directory}/${fileName}`);
  await Share.open({ url, type: mimeType, failOnCancel: false });
};

const shareText = message => Share.open({ message, failOnCancel: false });

export const shareAdapter = { shareFile, shareText };
