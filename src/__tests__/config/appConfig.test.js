import { TurboModuleRegistry } from 'react-native';
import { releaseApiUrl } from '../../../app.json';
import { createAppConfig } from '../../config/appConfig';

afterEach(() => jest.restoreAllMocks());

it('uses the host of Metro in development', () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
    getConstants: () => ({ scriptURL: 'http://laptop.test:8081/index.bundle' }),
  });

  expect(createAppConfig().apiUrl).toBe('http://laptop.test:8080');
});

it('uses the URL of app.json in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(createAppConfig().apiUrl).toBe(releaseApiUrl);
});
