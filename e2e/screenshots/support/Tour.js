import { expect } from '@playwright/test';
import { getScreenshotPath } from './paths';

const IDLE_DURATION_MS = 150;
// A line of an ARIA snapshot that has the role of a control and no name.
const UNLABELLED_CONTROL =
  /^\s*- (button|checkbox|combobox|link|radio|searchbox|slider|switch|tab|textbox)(:| \[|$)/;

const waitUntilDomIsIdle = page =>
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

/** Walks through the app and captures its screens. A string `name` must match exactly. */
export class Tour {
  constructor({ page, viewports, fontScale, projectName, areaName }) {
    Object.assign(this, { page, viewports, fontScale, projectName, areaName });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  selectTab(name) {
    return this.getControl('tab', name).click();
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  async fillFields(textByName) {
    for (const [name, text] of Object.entries(textByName)) {
      await this.getControl('textbox', name).fill(text);
    }
  }

  /** Opens a record from the Search screen: its own list mounts only the first rows. */
  async openSearchResult(query, rowName) {
    await this.page.getByRole('searchbox').fill(query);
    await this.pressButtons(rowName);
  }

  /** Scrolls the content in the lower half of the screen by about `pageCount` heights of it. */
  async scrollDown(pageCount = 1) {
    const { width, height } = this.page.viewportSize();
    await waitUntilDomIsIdle(this.page);
    await this.page.mouse.move(width / 2, height * 0.65);
    await this.page.mouse.wheel(0, pageCount * height * 0.65);
  }

  applyFontScale() {
    return this.page.evaluate(
      fontScale => window.preview.applyFontScale(fontScale),
      this.fontScale,
    );
  }

  /** Saves a screenshot for each viewport, and fails the test if a control has no label. */
  async captureScreen(name, { isLoading = false } = {}) {
    const { page, projectName, areaName } = this;
    await waitUntilDomIsIdle(page);
    if (!isLoading) {
      await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
    }
    for (const viewport of this.viewports) {
      await page.setViewportSize(viewport);
      await waitUntilDomIsIdle(page);
      await this.applyFontScale();
      await waitUntilDomIsIdle(page);
      await page.screenshot({
        path: getScreenshotPath(viewport, projectName, `${areaName}-${name}`),
      });
    }
    const lines = (await page.locator('body').ariaSnapshot()).split('\n');
    expect
      .soft(
        lines.filter(line => UNLABELLED_CONTROL.test(line)),
        `controls without a label on ${name}`,
      )
      .toEqual([]);
  }

  /** Captures the screen that a button opens, and goes back. */
  async visitScreen(buttonName, name) {
    await this.pressButtons(buttonName);
    await this.captureScreen(name);
    await this.pressButtons('Back');
  }

  /** Captures the sheet that a button opens, and closes it. */
  async visitSheet(buttonName, name) {
    await this.pressButtons(buttonName);
    await this.captureScreen(name);
    await this.closeSheet();
  }

  closeSheet() {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Close', exact: true })
      .click();
  }
}
