import NetInfo from '@react-native-community/netinfo';
import { createConnectivityAdapter } from '../../../services/device/connectivityAdapter';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://corbel.example.com';

it('probes the configured server instead of the default host', () => {
  createConnectivityAdapter(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/healthz` }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline = %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange(state));

  createConnectivityAdapter(API_URL).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
