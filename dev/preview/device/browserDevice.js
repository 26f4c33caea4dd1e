import { isSwitchOn, subscribeToSwitch } from '../switches.js';
import { files } from './files.js';
import { images } from './images.js';
import { permissions, requirePermission } from './permissions.js';
import { storage } from './storage.js';

const SIMULATED_POSITION = { lat: 52.53168, lng: 13.38472 };

const share = {
  shareFile: async ({ uri, name }) => {
    const anchor = document.createElement('a');
    Object.assign(anchor, { href: uri, download: name });
    anchor.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
};

const location = {
  getCurrentPosition: async () => {
    requirePermission('location');
    return SIMULATED_POSITION;
  },
};

const connectivity = {
  subscribe: listener => {
    const reportState = () => listener(!isSwitchOn('offline'));
    const timer = setTimeout(reportState);
    const unsubscribe = subscribeToSwitch('offline', reportState);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};

export const browserDevice = {
  connectivity,
  files,
  images,
  location,
  permissions,
  share,
  storage,
};
