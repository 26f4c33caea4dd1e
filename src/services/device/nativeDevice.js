import { createConnectivityAdapter } from './connectivityAdapter';
import { filesAdapter } from './filesAdapter';
import { imagesAdapter } from './imagesAdapter';
import { locationAdapter } from './locationAdapter';
import { permissionsAdapter } from './permissionsAdapter';
import { shareAdapter } from './shareAdapter';
import { storageAdapter } from './storageAdapter';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} mimeType
 */

export const createNativeDevice = ({ apiUrl }) => ({
  connectivity: createConnectivityAdapter(apiUrl),
  files: filesAdapter,
  images: imagesAdapter,
  location: locationAdapter,
  permissions: permissionsAdapter,
  share: shareAdapter,
  storage: storageAdapter,
});
