import { createSite } from '../dev/api/siteBuilders';
import { createTimeEntry } from '../dev/api/timeBuilders';
import {
  createContact,
  createProduct,
  expect,
  finalizeDocument,
  getButton,
  test,
} from './support';

const openTimeScreen = page => getButton(page, /^Hours today/).click();

const submitEntry = async (page, valuesByLabel) => {
  await openTimeScreen(page);
  await getButton(page, 'Add time').click();
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await getButton(page, 'Save').click();
};

const listItems = async (api, path) => (await api.get(path)).items;

test('07:30 to 16:00 with a 30-minute break is 480 minutes', async ({
  page,
  device,
  api,
}) => {
  await device.signIn();

  await submitEntry(page, { Start: '0730', End: '1600', Break: '30' });

  await expect(
    getButton(page, /07:30–16:00 · 30 min break, 8:00 h/),
  ).toBeVisible();
  await expect
    .poll(() => listItems(api, '/time-entries'))
    .toMatchObject([{ minutes: 480 }]);
});

test('16:00 to 07:30 is rejected', async ({ page, device }) => {
  await device.signIn();

  await submitEntry(page, { Start: '1600', End: '0730' });

  await expect(page.getByRole('alert')).toContainText(
    'The end must be after the start.',
  );
});

test.describe('in a time zone with daylight saving', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the timer runs offline across a restart, midnight and a clock change', async ({
    page,
    device,
  }) => {
    await page.clock.setSystemTime('2025-10-25T22:00:00+02:00');
    await device.signIn();
    await device.setOffline(true);
    await getButton(page, 'Start timer').click();
    await page.clock.setSystemTime('2025-10-25T23:00:00+02:00');
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Timer running')).toBeVisible();

    await device.restartApp();
    await expect(getButton(page, 'Timer running')).toBeVisible();
    await page.clock.setSystemTime('2025-10-26T04:00:00+01:00');
    await getButton(page, 'Stop timer').click();

    await openTimeScreen(page);
    await expect(getButton(page, /no break/)).toHaveText([
      /02:00–04:00/,
      /00:00–03:00/,
      /23:00–24:00/,
    ]);
  });
});

test('hours become an invoice at the chosen rate, which locks them', async ({
  page,
  device,
  api,
}) => {
  const site = await createSite(api, {
    contactId: (await createContact(api)).id,
  });
  await createProduct(api, {
    kind: 'labor',
    name: 'Painter',
    sellPrice: '60',
    sellUnit: 'h',
  });
  await createProduct(api, {
    kind: 'labor',
    name: 'Apprentice',
    sellUnit: 'h',
  });
  await createTimeEntry(api, { siteId: site.id, end: '08:50' });
  await device.signIn();

  await getButton(page, /Hours not billed yet/).click();
  await getButton(page, 'Continue with 0:50 h').click();
  await getButton(page, 'Labor rate').click();
  await getButton(page, /^Painter/).click();
  await getButton(page, 'Create invoice').click();
  await expect
    .poll(() => listItems(api, '/documents'))
    .toMatchObject([{ netTotal: '50', siteId: site.id }]);
  const [draft] = await listItems(api, '/documents');
  await finalizeDocument(api, draft);

  await getButton(page, 'Back').click();
  await openTimeScreen(page);
  await getButton(page, /0:50 h, Billed/).click();
  await expect(page.getByRole('dialog', { name: 'Billed time' })).toBeVisible();
});

test('the payroll export lists the hours of the month', async ({
  page,
  device,
  api,
}) => {
  const entry = await createTimeEntry(api, { worker: 'Ana' });
  await device.signIn();
  await openTimeScreen(page);

  await getButton(page, 'Export for payroll').click();
  const file = await device.receiveSharedFile(getButton(page, 'Share CSV'));

  expect(file.content.toString()).toContain(
    `Ana,${entry.date},07:30,16:00,30,480,8.00`,
  );
});
