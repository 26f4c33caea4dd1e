import { createLocalFile, selectFiles } from './localFiles.js';
import { requirePermission } from './permissions.js';

const IMAGE_TYPES = 'image/jpeg,image/png,image/webp';

export const images = {
  capturePhoto: async () => {
    requirePermission('camera');
    const [file] = await selectFiles({ accept: IMAGE_TYPES });
    return file ? createLocalFile(file) : null;
  },

  pickImages: async ({ limit }) => {
    requirePermission('photos');
    const selectedFiles = await selectFiles({
      accept: IMAGE_TYPES,
      multiple: limit > 1,
    });
    return selectedFiles.slice(0, limit).map(createLocalFile);
  },
};
