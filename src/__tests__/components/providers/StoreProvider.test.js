import { renderHookAsync } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import { StoreProvider } from '../../../components/providers/StoreProvider';
import { selectAuthStatus } from '../../../features/auth/authSelectors';
import { createFakeDevice, TEST_CONFIG } from '../../utils';

const renderStore = device =>
  renderHookAsync(useStore, {
    wrapper: props => (
      <StoreProvider device={device} config={TEST_CONFIG} {...props} />
    ),
  });

it('starts signed out on a device without a session', async () => {
  const { result } = await renderStore(createFakeDevice());

  expect(selectAuthStatus(result.current.getState())).toBe('signedOut');
});

it('keeps its store when the app is mounted again', async () => {
  const device = createFakeDevice();
  const firstMount = await renderStore(device);
  await firstMount.unmountAsync();

  const secondMount = await renderStore(device);

  expect(secondMount.result.current).toBe(firstMount.result.current);
});
