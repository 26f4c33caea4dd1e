import { test } from '../support/fixtures';

test('denied permissions', async ({ tour, device }) => {
  for (const permission of ['camera', 'photos', 'location']) {
    await device.setPermissionDenied(permission, true);
  }

  await tour.pressButtons('Sites', /^Birch Court 1/);
  await tour.getControl('button', 'Open settings').scrollIntoViewIfNeeded();
  await tour.captureScreen('site-camera');
  await tour.pressButtons(/^Set a pin/);
  await tour.captureScreen('location');
  await tour.closeSheet();
  await tour.pressButtons('Back', 'Back', 'Bills', 'Add bill or expense');
  await tour.captureScreen('receipt-camera');
});
