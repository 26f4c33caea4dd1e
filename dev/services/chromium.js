import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces the one of Playwright, so it repeats the entries that matter on loopback.
const DISABLED_FEATURES = [
  // Each browser context would spend over a second of CPU on preloading these pages.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Each browser context would start a second renderer process and never use it.
  'SpareRendererForSitePerProcess',
  // These call outside hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

/** Playwright context options of a mid-sized phone. */
export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-IE',
  // Vite would compress the bundle again for every page load.
  extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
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
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
};
