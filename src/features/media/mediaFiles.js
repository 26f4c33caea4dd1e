import { AppError } from '../../services/api/errors';

export const buildMediaUrl = mediaId => `/media/${mediaId}`;

/**
 * The path of an image under the app's directory. iOS loads a file only if it
 * has an extension, and detects the format from the content.
 */
export const buildMediaPath = (companyId, url, size) =>
  `${companyId}${url}-${size}.jpg`;

/** The file is looked up by path, since iOS moves the app's directory with each update. */
export const buildUploadBody = async (device, { recordId, file }) => {
  const uri = await device.files.findFile(file.path);
  if (!uri) {
    throw new AppError({
      code: 'file_missing',
      message:
        'This photo is no longer on the phone. Remove it and add it again.',
    });
  }
  const body = new FormData();
  body.append('id', recordId);
  body.append(
    'file',
    await device.files.createUploadPart({
      uri,
      name: file.name,
      mimeType: file.mimeType,
    }),
  );
  return body;
};
