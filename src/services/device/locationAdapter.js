import Geolocation from '@react-native-community/geolocation';
import { PermissionDeniedError } from './PermissionDeniedError';
import { requirePermission } from './permissionsAdapter';

const PERMISSION_DENIED_CODE = 1;

const requestPosition = options =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(
          code === PERMISSION_DENIED_CODE
            ? new PermissionDeniedError('location')
            : new Error(`geolocation failed with code ${code}: ${message}`),
        ),
      { timeout: 10000, maximumAge: 60000, ...options },
    );
  });

const getCurrentPosition = async () => {
  await requirePermission('location');
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  // On Android high accuracy means GPS only, which times out indoors.
  return requestPosition({ enableHighAccuracy: true }).catch(() =>
    requestPosition({ enableHighAccuracy: false }),
  );
};

export const locationAdapter = { getCurrentPosition };
