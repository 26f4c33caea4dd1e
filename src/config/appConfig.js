import { Platform, TurboModuleRegistry } from 'react-native';
import { releaseApiUrl } from '../../app.json';

const DEVELOPMENT_API_PORT = 8080;

/** The development server runs on the host from which Metro served the bundle. */
const getDevelopmentApiUrl = () => {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const hostname = new URL(scriptURL).hostname || 'localhost';
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
};

const getDeviceName = () => {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
};

export const createAppConfig = () => ({
  apiUrl: __DEV__ ? getDevelopmentApiUrl() : releaseApiUrl,
  deviceName: getDeviceName(),
});
