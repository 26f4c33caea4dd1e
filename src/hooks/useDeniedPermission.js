import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';

/** Tracks a permission without prompting. Call `markDenied` when a request is rejected: Android reports a denial only then. */
export const useDeniedPermission = permission => {
  const { permissions } = useDevice();
  const [isDenied, setIsDenied] = useState(false);

  // The user can return from the system settings with a new permission.
  useEffect(() => {
    const refreshPermission = async () =>
      setIsDenied(await permissions.isPermissionDenied(permission));
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [permissions, permission]);

  return { isDenied, markDenied: () => setIsDenied(true) };
};
