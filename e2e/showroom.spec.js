import { createDemoProduct } from '../dev/demo/demoProducts';
import { createProduct, expect, test } from './support';

const COST_PATTERN = /Purchase|Margin|€6\.25|€3\.75/;

const openInShowroom = async (page, name) => {
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('button', { name: 'Showroom' }).click();
  await page.getByRole('button', { name: `${name}, €` }).click();
  return page.getByRole('dialog', { name: 'Item details' });
};

test('purchase prices and margins exist only outside customer view', async ({
  page,
  device,
  api,
}) => {
  await createProduct(api, { sellPrice: '10', buyPrice: '6.25' });
  await device.signIn();
  const details = await openInShowroom(page, 'Wall paint');
  await expect(details).toContainText('€10.00');
  expect(await page.locator('body').innerHTML()).not.toMatch(COST_PATTERN);

  await details.getByRole('switch', { name: 'Customer view' }).click();

  await expect(details).toContainText('€6.25');
  await expect(details).toContainText('€3.75 · 37.5%');
});

test('a swipe shows an image offline that was never opened online', async ({
  page,
  device,
  api,
}) => {
  await createDemoProduct(api, { name: 'Arch', imageFiles: ['arch.jpg'] });
  const door = await createDemoProduct(api, {
    name: 'Door',
    imageFiles: ['door.jpg'],
  });
  const download = page.waitForEvent('requestfinished', {
    predicate: request =>
      request.url().endsWith(`${door.imageUrls[0]}?size=full`),
    timeout: 60_000,
  });
  await device.signIn();
  await download;
  await device.setOffline(true);
  const details = await openInShowroom(page, 'Arch');

  await page.mouse.move(320, 250);
  await page.mouse.down();
  await page.mouse.move(80, 250, { steps: 5 });
  await page.mouse.up();
  await details.getByRole('button', { name: 'Zoom' }).click();

  await expect(
    page.getByRole('dialog', { name: 'Door' }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 1100);
});
