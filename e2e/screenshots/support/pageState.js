import { expect } from '@playwright/test';

const IDLE_DURATION_MS = 150;
// A line of an ARIA snapshot that has the role of a control and no name.
const UNLABELLED_CONTROL =
  /^\s*- (button|checkbox|combobox|link|radio|searchbox|slider|switch|tab|textbox)(:| \[|$)/;

export const waitUntilDomIsIdle = page =>
  page.evaluate(
    durationMs =>
      new Promise(resolve => {
        const finishWaiting = () => resolve(observer.disconnect());
        let timer = setTimeout(finishWaiting, durationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finishWaiting, durationMs);
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    IDLE_DURATION_MS,
  );

export const waitUntilLoaded = async page => {
  const busyElements = page.locator('[aria-busy="true"]:visible');
  await waitUntilDomIsIdle(page);
  while ((await busyElements.count()) > 0) {
    await expect(busyElements).toHaveCount(0);
    await waitUntilDomIsIdle(page);
  }
};

export const listUnlabelledControls = async page =>
  (await page.locator('body').ariaSnapshot())
    .split('\n')
    .filter(line => UNLABELLED_CONTROL.test(line));

/** Returns the texts that `numberOfLines` cuts off, outside covered screens. */
export const listTruncatedTexts = page =>
  page
    .locator('[dir="auto"]:not([aria-hidden="true"] *)')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            getComputedStyle(element).textOverflow === 'ellipsis' &&
            (element.scrollWidth > element.clientWidth + 1 ||
              element.scrollHeight > element.clientHeight + 8),
        )
        .map(element => element.textContent),
    );
