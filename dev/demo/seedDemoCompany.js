import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { PROJECT_DIRECTORY } from '../paths.js';

const AREA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/demo/areas');

/**
 * Runs the default export of each file in areas/, in the order of their names.
 * Each receives the API client and the merged results of the earlier ones.
 */
export const seedDemoCompany = async api => {
  const records = {};
  for (const fileName of (await readdir(AREA_DIRECTORY)).sort()) {
    const { href } = pathToFileURL(path.join(AREA_DIRECTORY, fileName));
    const { default: seedArea } = await import(href);
    Object.assign(records, await seedArea(api, records));
  }
  return records;
};
