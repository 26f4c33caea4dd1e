import Geolocation from '@react-native-community/geolocation';
import { requestMultiple } from 'react-native-permissions';
import { locationAdapter } from '../../../services/device/locationAdapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const reportPosition = onSuccess =>
  onSuccess({ coords: { latitude: 52.5, longitude: 13.4 } });
const reportTimeout = (onSuccess, onError) =>
  onError({ code: 3, message: 'Location request timed out' });

it('returns the coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);

  expect(await locationAdapter.getCurrentPosition()).toEqual({
    lat: 52.5,
    lng: 13.4,
  });
});

it('uses the network position when GPS times out', async () => {
  Geolocation.getCurrentPosition
    .mockImplementationOnce(reportTimeout)
    .mockImplementationOnce(reportPosition);

  expect(await locationAdapter.getCurrentPosition()).toHaveProperty(
    'lat',
    52.5,
  );
});

it('rejects when no provider answers', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportTimeout);

  await expect(locationAdapter.getCurrentPosition()).rejects.toThrow(
    'timed out',
  );
});

it('rejects when the permission is denied', async () => {
  requestMultiple.mockResolvedValueOnce({ location: 'blocked' });

  await expect(locationAdapter.getCurrentPosition()).rejects.toMatchObject({
    permission: 'location',
  });
});
