import { test } from '../support/fixtures';

test('launch', async ({ tour, page, device }) => {
  // A request to open the storage that never completes.
  await page.addInitScript(() => {
    indexedDB.open = () =>
      Object.setPrototypeOf(new EventTarget(), IDBRequest.prototype);
  });
  await device.restartApp();
  await tour.getControl('progressbar', 'Opening Corbel').waitFor();
  await tour.captureScreen('opening', { isLoading: true });
});

test('unreadable storage', async ({ tour, page, device }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Cannot read the database', 'UnknownError');
    };
  });
  await device.restartApp();
  await tour.getControl('button', 'Retry').waitFor();
  await tour.captureScreen('restore-failed');
});
