import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { PermissionDeniedError } from './PermissionDeniedError';

const { ANDROID, IOS } = PERMISSIONS;

// One granted entry of a list is enough: Android 12 lets users grant only the approximate location.
// The system photo picker needs no permission on either platform.
const SYSTEM_PERMISSIONS = {
  android: {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: {
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
  },
};

/** Prompts if the system still allows it, and rejects with PermissionDeniedError unless granted. */
export const requirePermission = async permission => {
  const statuses = await requestMultiple(
    SYSTEM_PERMISSIONS[Platform.OS][permission],
  );
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) {
    throw new PermissionDeniedError(permission);
  }
};

/** Never prompts. Android reports a permanent denial only in answer to a request. */
const isPermissionDenied = async permission => {
  const systemPermissions = SYSTEM_PERMISSIONS[Platform.OS][permission];
  if (!systemPermissions) {
    return false;
  }
  const statuses = await checkMultiple(systemPermissions);
  return Object.values(statuses).every(status => status === RESULTS.BLOCKED);
};

export const permissionsAdapter = {
  isPermissionDenied,
  openSettings: () => openSettings('application'),
};
