import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright context options of a mid-sized phone. */
export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-IE',
};

const findChromiumOnPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);

/** Playwright launch options for the installed Chromium. */
export const getLaunchOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
};
