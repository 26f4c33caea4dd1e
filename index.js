// Must be the first import: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAppConfig } from './src/config/appConfig';
import { createNativeDevice } from './src/services/device/nativeDevice';

const config = createAppConfig();
const device = createNativeDevice(config);

const Root = () => <App device={device} config={config} />;

AppRegistry.registerComponent(appName, () => Root);
