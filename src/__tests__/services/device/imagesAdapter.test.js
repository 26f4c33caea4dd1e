import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestMultiple } from 'react-native-permissions';
import { imagesAdapter } from '../../../services/device/imagesAdapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = { uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg' };

it('returns a captured photo as a local file', async () => {
  launchCamera.mockResolvedValue({ assets: [asset] });

  expect(await imagesAdapter.capturePhoto()).toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });
});

it('returns null when the user cancels the camera', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagesAdapter.capturePhoto()).toBeNull();
});

it('rejects when the camera permission is denied', async () => {
  requestMultiple.mockResolvedValueOnce({ camera: 'blocked' });

  await expect(imagesAdapter.capturePhoto()).rejects.toMatchObject({
    permission: 'camera',
  });
});

it('rejects when the device has no camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(imagesAdapter.capturePhoto()).rejects.toThrow(
    'camera_unavailable',
  );
});

it('rejects when the picker reports a missing permission', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagesAdapter.pickImages({ limit: 1 })).rejects.toMatchObject({
    permission: 'photos',
  });
});

it('returns no more images than the limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [asset, asset, asset] });

  expect(await imagesAdapter.pickImages({ limit: 2 })).toHaveLength(2);
});
