import path from 'node:path';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from '../../../dev/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

export const getScreenshotPath = ({ width, height }, projectName, name) =>
  path.join(OUTPUT_DIRECTORY, `${width}x${height}`, projectName, `${name}.png`);

/** Returns the file with the browser storage of a device that is signed in to the company. */
export const getStoragePath = companyName =>
  path.join(STATE_DIRECTORY, 'screenshots', `${companyName}.json`);
