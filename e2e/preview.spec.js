import { DEMO_EMAIL } from '../dev/demo/demoAccount';
import { seedDemoCompany } from '../dev/demo/seedDemoCompany';
import {
  createSession,
  expect,
  findSignInLink,
  requestSignInMail,
  test,
} from './support';

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('opens the demo company', async ({ apiUrl, inbox, page }) => {
    const { api } = await createSession({ apiUrl, inbox, email: DEMO_EMAIL });
    await seedDemoCompany(api);
    await page.goto('/');

    await page.getByRole('button', { name: 'Open demo company' }).click();

    await expect(
      page.frameLocator('iframe').getByText('Northfield Painting'),
    ).toBeVisible();
  });

  test('passes a launch link to the app in the frame', async ({
    account,
    apiUrl,
    device,
    inbox,
    page,
  }) => {
    const mail = await requestSignInMail({
      apiUrl,
      inbox,
      email: account.email,
    });

    await device.launchApp(findSignInLink(mail));

    await expect(
      page.frameLocator('iframe').getByText('Test Painting Ltd'),
    ).toBeVisible();
  });
});

test.describe('the offline switch', () => {
  test('fails requests, also after a restart', async ({ device, page }) => {
    await device.launchApp();
    await device.setOffline(true);
    await device.restartApp();

    const eventType = await page.evaluate(
      () =>
        new Promise(resolve => {
          const request = new XMLHttpRequest();
          request.onload = request.onerror = event => resolve(event.type);
          request.open('GET', '/api/healthz');
          request.send();
        }),
    );

    expect(eventType).toBe('error');
  });

  test('closes the socket', async ({ device, page }) => {
    const [socket] = await Promise.all([
      page.waitForEvent('websocket'),
      device.signIn(),
    ]);

    await device.setOffline(true);

    await expect.poll(() => socket.isClosed()).toBe(true);
  });
});
