import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PermissionDeniedError } from './PermissionDeniedError';
import { requirePermission } from './permissionsAdapter';

const MAX_EDGE_PIXELS = 2000;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  quality: 0.8,
  // Makes iOS convert HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

const readPickedFiles = (response, permission) => {
  const { errorCode, errorMessage, assets = [] } = response;
  if (errorCode === 'permission') {
    throw new PermissionDeniedError(permission);
  }
  if (errorCode) {
    throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets.map(({ uri, fileName, type }) => ({
    uri,
    name: fileName,
    mimeType: type,
  }));
};

const capturePhoto = async () => {
  await requirePermission('camera');
  const [photo] = readPickedFiles(await launchCamera(PICKER_OPTIONS), 'camera');
  return photo ?? null;
};

const pickImages = async ({ limit }) => {
  const response = await launchImageLibrary({
    ...PICKER_OPTIONS,
    selectionLimit: limit,
  });
  // Android before version 13 ignores selectionLimit.
  return readPickedFiles(response, 'photos').slice(0, limit);
};

export const imagesAdapter = { capturePhoto, pickImages };
