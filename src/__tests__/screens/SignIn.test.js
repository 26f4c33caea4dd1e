import { act, screen } from '@testing-library/react-native';
import { selectAuthStatus } from '../../features/auth/authSelectors';
import { expireSession } from '../../features/auth/authThunks';
import { buildProblem, TEST_EMAIL } from '../utils';
import { fillField, pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const requestCode = async (email = TEST_EMAIL) => {
  await fillField('E-mail', email);
  await pressButton('Send code');
};

it('rejects a malformed e-mail address without a request', async () => {
  const { server } = await renderNavigation({ isSignedIn: false });

  await requestCode('owner@');

  expect(screen.getByText(/e-mail address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('shows the message of a rate limit', async () => {
  const { server } = await renderNavigation({ isSignedIn: false });
  server.on('post /auth/request', () =>
    buildProblem(429, 'rate_limited', 'Too many codes.'),
  );

  await requestCode();

  expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
});

it('reports a slow server while the request is pending', async () => {
  const { server } = await renderNavigation({ isSignedIn: false });
  server.transport = () => new Promise(() => {});
  await requestCode();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
});

it('keeps the code and creates no session when the server is unreachable', async () => {
  const { server, store } = await renderNavigation({ isSignedIn: false });
  await requestCode();
  server.transport = () => undefined;

  await fillField('Sign-in code', '123456');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(selectAuthStatus(store.getState())).toBe('signedOut');
});

it('offers a new code after 30 seconds', async () => {
  await renderNavigation({ isSignedIn: false });
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  act(() => jest.advanceTimersByTime(30_000));

  expect(
    screen.getByRole('button', { name: 'Send a new code' }),
  ).toBeOnTheScreen();
});

it('offers a new code at once when the code has expired', async () => {
  const { server } = await renderNavigation({ isSignedIn: false });
  server.on('post /auth/verify', () => buildProblem(401, 'code_expired'));
  await requestCode();

  await fillField('Sign-in code', '123456');

  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeOnTheScreen();
});

it('prefills the e-mail address of an expired session', async () => {
  const { store } = await renderNavigation();

  await act(() => store.dispatch(expireSession()));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
});
