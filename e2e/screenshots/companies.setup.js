import { createSession } from '../../dev/api/signIn';
import { DEMO_EMAIL } from '../../dev/demo/demoAccount';
import { seedDemoCompany } from '../../dev/demo/seedDemoCompany';
import { expect, test } from '../support';
import { createExtremeApi } from './support/extremeApi';
import { getStoragePath } from './support/paths';

const EXTREME_EMAIL =
  'accounts.receivable@northfield-painting-and-plaster.example';

const saveSignedInStorage = async (device, account, companyName) => {
  await device.signIn(account);
  await expect(device.page.getByText('Needs attention')).toBeVisible();
  await device.page
    .context()
    .storageState({ path: getStoragePath(companyName), indexedDB: true });
};

test('seeds the demo company', async ({ apiUrl, inbox, device }) => {
  const account = await createSession({ apiUrl, inbox, email: DEMO_EMAIL });
  await seedDemoCompany(account.api);
  await saveSignedInStorage(device, account, 'demo');
});

test('seeds the extreme company', async ({ apiUrl, inbox, device }) => {
  const account = await createSession({ apiUrl, inbox, email: EXTREME_EMAIL });
  await seedDemoCompany(createExtremeApi(account.api));
  await saveSignedInStorage(device, account, 'extreme');
});
