import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import { pressButton } from './controls';

export const PHOTO_PATH = path.join(
  PROJECT_DIRECTORY,
  'dev/demo/images/site-crack.jpg',
);

export const openSite = async (page, site) => {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, 'Sites');
  await pressButton(page, site.name);
};
