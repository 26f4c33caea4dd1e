import { expect } from '@playwright/test';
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

test('render error', async ({ tour, page, consoleProblems }) => {
  // From the next click on, formatting a date throws. The Time screen formats dates while it renders.
  await page.evaluate(() => {
    const throwError = () => {
      throw new Error('Simulated render error');
    };
    document.addEventListener(
      'click',
      () => {
        window.Date.prototype.getDate = throwError;
      },
      { capture: true },
    );
  });
  await tour.pressButtons('Time');
  await tour.getControl('button', 'Retry').waitFor();
  // The unmounted stack navigator leaves the body at the height of the first viewport.
  await page.addStyleTag({ content: 'body { height: 100% }' });
  await tour.captureScreen('crash');

  for (const problem of consoleProblems.splice(0)) {
    expect(problem).toContain('Simulated render error');
  }
});
