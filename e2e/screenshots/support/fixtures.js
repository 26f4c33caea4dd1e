import path from 'node:path';
import { test as baseTest } from '../../support';
import { Tour } from './Tour';

/** The options of a test that signs in to an account of its own. */
export const SIGNED_OUT = { storageState: { cookies: [], origins: [] } };

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  /** Launches the app. Screenshots are named after the test's file. */
  tour: async ({ page, device, fontScale }, use, testInfo) => {
    const tour = new Tour({
      page,
      fontScale,
      projectName: testInfo.project.name,
      areaName: path.basename(testInfo.file, '.js'),
    });
    await device.launchApp();
    await tour.applyFontScale();
    await use(tour);
  },
});
