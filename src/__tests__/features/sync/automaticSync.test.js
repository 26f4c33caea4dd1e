import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { SyncProvider } from '../../../components/providers/SyncProvider';
import { selectIsSessionExpired } from '../../../features/auth/authSelectors';
import {
  CONTACT,
  createClient,
  deliverRequest,
  dropRequest,
} from './syncHelpers';

let client;
let sockets;

const createWebSocket = url => {
  sockets.push({ url, send: jest.fn(), close: jest.fn() });
  return sockets.at(-1);
};
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const editContact = () =>
  act(() => client.saveRecord('contact', CONTACT.id, { phone: '222' }));

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  client = await createClient({ createWebSocket });
  render(
    <Provider store={client.store}>
      <SyncProvider />
    </Provider>,
  );
  await advanceTime(0);
});

afterEach(() => {
  jest.useRealTimers();
});

it('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.corbel.test/sync/socket');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"test-token"}');
});

it('pulls when the socket announces a revision', async () => {
  client.server.updateRecord('contact', CONTACT.id, { phone: '333' });

  sockets[0].onmessage({ data: '{"revision":99}' });
  await advanceTime(0);

  expect(client.getRecord('contact', CONTACT.id).phone).toBe('333');
});

it('reconnects a dropped socket', async () => {
  sockets[0].onclose({ code: 1006 });
  await advanceTime(1000);

  expect(sockets).toHaveLength(2);
});

it('replaces the socket when the app returns to the foreground', async () => {
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('active');
  await advanceTime(0);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('expires the session when the socket reports its revocation', async () => {
  await act(async () => sockets[0].onclose({ code: 4401 }));

  expect(client.select(selectIsSessionExpired)).toBe(true);
});

it('pushes an edit', async () => {
  await editContact();
  await advanceTime(200);

  expect(client.getOutbox()).toEqual([]);
});

it('retries with growing delays until the server answers', async () => {
  client.server.transport = dropRequest;
  await editContact();
  await advanceTime(60_000);

  client.server.transport = deliverRequest;
  await advanceTime(30_000);

  expect(client.getWriteRequests().length).toBeLessThan(12);
  expect(client.getOutbox()).toEqual([]);
});

it('waits for connectivity, then pushes at once', async () => {
  act(() => client.device.connectivity.setOnline(false));
  await editContact();
  await advanceTime(60_000);
  expect(client.getWriteRequests()).toEqual([]);

  act(() => client.device.connectivity.setOnline(true));
  await advanceTime(0);

  expect(client.getOutbox()).toEqual([]);
});
