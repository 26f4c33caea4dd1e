import { createSite } from '../dev/api/siteBuilders';
import {
  createContact,
  expect,
  fillField,
  pressButton,
  test,
  uploadImage,
} from './support';
import { openSite, PHOTO_PATH } from './support/siteSteps';

const listItems = async (api, collection) =>
  (await api.get(`/${collection}`)).items;

test('a site recorded offline reaches the server after a restart', async ({
  page,
  device,
  api,
}) => {
  const contact = await createContact(api, { name: 'Harbour Dental' });
  await device.signIn();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, /^Harbour Dental/);
  await device.setOffline(true);

  await pressButton(page, /^Add site/);
  await fillField(page, 'Street and number', 'Quay Street 22');
  await pressButton(page, 'Save');
  await device.pickFiles(
    page.getByRole('button', { name: 'Take photo' }),
    PHOTO_PATH,
  );
  await expect(
    page.getByRole('button', { name: 'Photo 1, not sent yet' }),
  ).toBeVisible();
  await pressButton(page, /^Set a pin/);
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Save pin');
  await pressButton(page, /^Add note/);
  await fillField(page, 'Note', 'Key at reception');
  await pressButton(page, 'Save note');
  await expect(page.getByText('Note saved')).toBeVisible();
  await device.restartApp();
  await device.setOffline(false);

  await expect
    .poll(() => listItems(api, 'notes'))
    .toMatchObject([{ targetType: 'site', text: 'Key at reception' }]);
  expect(await listItems(api, 'sites')).toMatchObject([
    {
      name: 'Quay Street 22',
      contactId: contact.id,
      lat: expect.any(Number),
      photoUrls: [expect.any(String)],
    },
  ]);
});

test('photos from two devices are both kept', async ({ page, device, api }) => {
  const site = await createSite(api);
  await device.signIn();
  await openSite(page, site);
  await device.setOffline(true);
  await device.pickFiles(
    page.getByRole('button', { name: 'From library' }),
    PHOTO_PATH,
  );
  await api.post(`/sites/${site.id}/photos`, {
    added: [await uploadImage(api, PHOTO_PATH)],
  });

  await device.setOffline(false);
  await pressButton(page, 'Photo 2');

  await expect(
    page.getByRole('img', { name: 'Photo 2 of 2' }),
  ).toBeInViewport();
});

test('denied camera and photos give way to explanations', async ({
  page,
  device,
  api,
}) => {
  const site = await createSite(api);
  await device.signIn();
  await device.setPermissionDenied('camera', true);
  await device.setPermissionDenied('photos', true);

  await openSite(page, site);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: /photo|library/ })).toHaveCount(
    0,
  );
});

test('the pin is manual only when location is denied', async ({
  page,
  device,
  api,
}) => {
  const site = await createSite(api);
  await device.signIn();
  await device.setPermissionDenied('location', true);
  await openSite(page, site);

  await pressButton(page, /^Set a pin/);
  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByText('Use my location')).toBeHidden();
  await fillField(page, 'Coordinates', '51.5007, -0.1246');
  await pressButton(page, 'Save pin');

  await expect
    .poll(() => listItems(api, 'sites'))
    .toMatchObject([{ lat: 51.5007, lng: -0.1246 }]);
});

test('archiving a site reaches the server', async ({ page, device, api }) => {
  const site = await createSite(api, {});
  await device.signIn();
  await openSite(page, site);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Archive/);

  await expect
    .poll(async () => (await api.get(`/sites/${site.id}`)).archivedAt)
    .not.toBeNull();
});
