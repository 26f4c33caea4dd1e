import { findSignInLink, requestSignInMail } from '../../support';
import { SIGNED_OUT, test } from '../support/fixtures';

test.use(SIGNED_OUT);

test('first download', async ({
  tour,
  page,
  device,
  apiUrl,
  inbox,
  account,
}) => {
  const mail = await requestSignInMail({ apiUrl, inbox, email: account.email });
  await page.route('**/sync/changes*', () => {});
  await device.launchApp(findSignInLink(mail));

  for (const tabName of ['Home', 'Contacts', 'Catalog', 'Documents']) {
    await tour.selectTab(tabName);
    await tour.captureScreen(tabName.toLowerCase(), { isLoading: true });
  }
});
