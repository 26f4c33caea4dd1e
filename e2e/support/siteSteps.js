import { pressButton } from './documentSteps';

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const openSite = async (page, site) => {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, 'Sites');
  await pressButton(page, site.name);
};
