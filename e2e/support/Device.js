import { readFile } from 'node:fs/promises';
import { findSignInLink, requestSignInMail } from '../../dev/api/signIn';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Controls what surrounds the app on a phone: launch, links, connectivity, permissions and files. */
export class Device {
  constructor({ page, apiUrl, inbox, getDefaultAccount }) {
    Object.assign(this, { page, apiUrl, inbox, getDefaultAccount });
  }

  /** Launches the app, through a corbel:// link if one is given. */
  async launchApp(link) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(link ? `/?${new URLSearchParams({ link })}` : '/');
  }

  /** Launches the app through a sign-in link, by default for the account of the `api` fixture. */
  async signIn(account) {
    const { apiUrl, inbox, page } = this;
    const { email } = account ?? (await this.getDefaultAccount());
    const mail = await requestSignInMail({ apiUrl, inbox, email });
    await Promise.all([
      page.waitForResponse(/\/sync\/changes/, { timeout: 60_000 }),
      this.launchApp(findSignInLink(mail)),
    ]);
  }

  /** Keeps the storage and the switches, and works offline. */
  async restartApp() {
    await this.page.reload();
  }

  /** Delivers a link to the running app. */
  openLink(link) {
    return this.page.evaluate(url => window.preview.openLink(url), link);
  }

  setOffline(isOffline) {
    return this.#setSwitch('offline', isOffline);
  }

  /** permission is 'camera', 'photos' or 'location'. */
  setPermissionDenied(permission, isDenied) {
    return this.#setSwitch(`${permission}Denied`, isDenied);
  }

  /** Clicks trigger, and answers the camera or picker that it opens with files. */
  async pickFiles(trigger, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Clicks trigger, and returns `{name, content}` of the file that it shares. */
  async receiveSharedFile(trigger) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      trigger.click(),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  #setSwitch(name, isOn) {
    return this.page.evaluate(
      args => window.preview.setSwitch(...args),
      [name, isOn],
    );
  }
}
