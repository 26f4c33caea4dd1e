import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import {
  permissionsAdapter,
  requirePermission,
} from '../../../services/device/permissionsAdapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

it('accepts the approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockImplementation(async ([fine, coarse]) => ({
    [fine]: 'denied',
    [coarse]: 'granted',
  }));

  await expect(requirePermission('location')).resolves.toBeUndefined();
});

it.each(['denied', 'blocked', 'unavailable'])(
  'rejects when a request ends as %s',
  async status => {
    requestMultiple.mockResolvedValue({ camera: status });

    await expect(requirePermission('camera')).rejects.toMatchObject({
      permission: 'camera',
    });
  },
);

it.each([
  ['blocked', true],
  ['denied', false],
  ['granted', false],
])('maps the checked status %s to denied = %s', async (status, expected) => {
  checkMultiple.mockResolvedValue({ camera: status });

  expect(await permissionsAdapter.isPermissionDenied('camera')).toBe(expected);
});

it('needs no permission for the system photo picker', async () => {
  expect(await permissionsAdapter.isPermissionDenied('photos')).toBe(false);
});
