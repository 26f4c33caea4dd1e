import { Platform, ReactNativeVersion } from 'react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };
