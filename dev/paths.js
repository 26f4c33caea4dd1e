import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

/** Git-ignored: binaries, caches, uploaded media and the JWT secret. */
export const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
