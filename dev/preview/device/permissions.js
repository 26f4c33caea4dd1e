import { PermissionDeniedError } from '../../../src/services/device/PermissionDeniedError';
import { isSwitchOn, setSwitch } from '../switches.js';

const PERMISSION_NAMES = ['camera', 'photos', 'location'];

export const requirePermission = name => {
  if (isSwitchOn(`${name}Denied`)) {
    throw new PermissionDeniedError(name);
  }
};

export const permissions = {
  isPermissionDenied: async name => isSwitchOn(`${name}Denied`),

  /** Simulates a user who grants every permission and returns to the app. */
  openSettings: async () => {
    PERMISSION_NAMES.forEach(name => setSwitch(`${name}Denied`, false));
    // AppState reports 'active' on this event.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
