import { expect } from '@playwright/test';
import { PHONE_OPTIONS } from '../../../dev/services/chromium';
import {
  listTruncatedTexts,
  listUnlabelledControls,
  waitUntilDomIsIdle,
  waitUntilLoaded,
} from './pageState';
import { getScreenshotPath } from './paths';

// The steps between two captures run in the first viewport.
const VIEWPORTS = [PHONE_OPTIONS.viewport, { width: 360, height: 640 }];

/** Walks through the app and captures its screens. A string `name` must match exactly. */
export class Tour {
  constructor({ page, fontScale, projectName, areaName }) {
    Object.assign(this, { page, fontScale, projectName, areaName });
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
    await waitUntilLoaded(this.page);
    await this.page.mouse.move(width / 2, height * 0.65);
    await this.page.mouse.wheel(0, pageCount * height * 0.65);
  }

  async applyFontScale() {
    if (this.fontScale !== 1) {
      await this.page.evaluate(
        fontScale => window.preview.applyFontScale(fontScale),
        this.fontScale,
      );
      await waitUntilDomIsIdle(this.page);
    }
  }

  /** Saves a screenshot for each viewport, and fails the test on a truncated text or an unlabelled control. */
  async captureScreen(name, { isLoading = false } = {}) {
    const { page, projectName, areaName } = this;
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await (isLoading ? waitUntilDomIsIdle(page) : waitUntilLoaded(page));
      await this.applyFontScale();
      await page.screenshot({
        path: getScreenshotPath(viewport, projectName, `${areaName}-${name}`),
      });
    }
    expect
      .soft(await listTruncatedTexts(page), `truncated texts on ${name}`)
      .toEqual([]);
    await page.setViewportSize(VIEWPORTS[0]);
    expect
      .soft(
        await listUnlabelledControls(page),
        `controls without a label on ${name}`,
      )
      .toEqual([]);
  }

  /** Captures the screen that one button or a sequence of them opens, and goes back. */
  async visitScreen(buttonNames, name) {
    await this.pressButtons(...[buttonNames].flat());
    await this.captureScreen(name);
    await this.pressButtons('Back');
  }

  /** Captures the sheet that one button or a sequence of them opens, and closes it. */
  async visitSheet(buttonNames, name) {
    await this.pressButtons(...[buttonNames].flat());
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
