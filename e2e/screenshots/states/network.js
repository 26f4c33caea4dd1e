import { test } from '../support/fixtures';

/** Captures the screens that read from the server instead of the device's records. */
const captureServerScreens = async (tour, state, options) => {
  const visitScreen = async (buttonName, name) => {
    await tour.pressButtons(buttonName);
    await tour.captureScreen(`${state}-${name}`, options);
    await tour.pressButtons('Back');
  };

  await visitScreen('Accounting', 'accounting');
  await tour.pressButtons('Sites', /^Oakwood main/);
  await visitScreen(/^Project accounting/, 'project-accounting');
  await tour.pressButtons('Back', 'Back');
  await tour.selectTab('Settings');
  await tour.pressButtons(/^Templates/);
  await visitScreen(/^Offer,/, 'designer');
  await tour.pressButtons('Back');
  await visitScreen(/^Integrations/, 'integrations');
  await visitScreen(/^Signed-in devices/, 'devices');
  await visitScreen(/^Sync:/, 'sync');
  await tour.selectTab('Home');
  await tour.pressButtons('Search everything');
  await tour.openSearchResult('Entrance hall', /Partly paid/);
  await visitScreen('Preview PDF', 'preview');
};

test('loading', async ({ tour, page }) => {
  await page.route('**/api/**', () => {});
  await captureServerScreens(tour, 'loading', { isLoading: true });
});

test('server error', async ({ tour, page }) => {
  await page.route('**/api/**', route => route.fulfill({ status: 500 }));
  await captureServerScreens(tour, 'error');
});

test('offline', async ({ tour, device }) => {
  await device.setOffline(true);
  await captureServerScreens(tour, 'offline');
});
