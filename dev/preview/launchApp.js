import { AppRegistry, Linking } from 'react-native';
import { App } from '../../src/App';
import { findSignInLink, requestSignInMail } from '../api/signIn.js';
import { DEMO_EMAIL } from '../demo/demoAccount.js';
import { browserDevice } from './device/browserDevice.js';
import { clearAllDatabases } from './device/storage.js';
import { API_URL, inbox } from './endpoints.js';
import { applyFontScale } from './fontScale.js';
import { interceptNetwork } from './network.js';
import { setSwitch } from './switches.js';

const config = {
  apiUrl: API_URL,
  deviceName: 'Browser preview',
  // A detached screen has no height in the browser, so its FlashList would mount every row.
  navigatorOptions: { detachInactiveScreens: false },
};

const requestDemoLink = async () =>
  findSignInLink(
    await requestSignInMail({ apiUrl: API_URL, inbox, email: DEMO_EMAIL }),
  );

/**
 * Runs the app with the browser adapters. Parameters:
 * - `link`: the URL that the app is launched with
 * - `reset`: clears the storage of the device first
 * - `demo`: like `reset`, then signs in to the demo company
 * - `framed`: simulates the safe areas of the phone frame
 */
export const launchApp = async (rootTag, parameters) => {
  document.body.classList.toggle('framed', parameters.has('framed'));
  window.preview = {
    applyFontScale,
    setSwitch,
    openLink: url => Linking.emit('url', { url }),
  };

  let initialUrl = parameters.get('link');
  if (parameters.has('demo')) {
    try {
      initialUrl = await requestDemoLink();
    } catch (error) {
      rootTag.textContent = `Cannot open the demo company. ${error.message}`;
      return;
    }
  }
  if (parameters.has('demo') || parameters.has('reset')) {
    await clearAllDatabases();
    setSwitch('offline', false);
  }

  Linking.getInitialURL = async () => initialUrl;
  interceptNetwork();
  AppRegistry.registerComponent('Corbel', () => App);
  AppRegistry.runApplication('Corbel', {
    rootTag,
    initialProps: { device: browserDevice, config },
  });
};
