import { pressButton } from './controls';

export const openSite = async (page, site) => {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, 'Sites');
  await pressButton(page, site.name);
};
