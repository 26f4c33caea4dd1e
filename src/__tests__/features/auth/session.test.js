import {
  selectAuthError,
  selectAuthStatus,
  selectIsSessionExpired,
} from '../../../features/auth/authSelectors';
import { signOut } from '../../../features/auth/authThunks';
import { revokeSignedOutSessions } from '../../../features/auth/revocationThunks';
import { addImage } from '../../../features/media/mediaThunks';
import { loadCollection } from '../../../features/records/recordsThunks';
import { FORMAT_VERSION } from '../../../services/storage/accountStorage';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import { TEST_COMPANY } from '../../utils/testStore';
import {
  CONTACT,
  createClient,
  deliverRequest,
  dropRequest,
} from '../sync/syncHelpers';

describe('sign-in', () => {
  it('knows the company before the first sync', async () => {
    const client = await createClient({ isSignedIn: false });

    await client.signIn();

    expect(client.getRecords('company')).toMatchObject([TEST_COMPANY]);
  });

  it('creates no session when the server is unreachable', async () => {
    const client = await createClient({ isSignedIn: false });
    client.server.transport = dropRequest;

    await expect(client.signIn()).rejects.toMatchObject({
      isNetworkError: true,
    });
    expect(client.select(selectAuthStatus)).toBe('signedOut');
  });
});

describe('a restart', () => {
  it('restores the session without a request', async () => {
    const restarted = await (await createClient()).restart();

    expect(restarted.select(selectAuthStatus)).toBe('signedIn');
    expect(restarted.server.requests).toEqual([]);
  });

  it('refuses data in a newer format', async () => {
    const client = await createClient();
    client.device.storage.databases
      .get(`corbel-${TEST_COMPANY.id}`)
      .set('formatVersion', String(FORMAT_VERSION + 1));

    const restarted = await client.restart();

    expect(restarted.select(selectAuthError).code).toBe(
      'storage_format_unsupported',
    );
  });
});

describe('after a 401', () => {
  let client;
  beforeEach(async () => {
    client = await createClient();
    await client.saveRecord('contact', CONTACT.id, { phone: '222' });
    await client.synchronize(() => buildProblem(401, 'unauthenticated'));
  });

  it('the session stays expired across a restart', async () => {
    const restarted = await client.restart();

    expect(restarted.select(selectIsSessionExpired)).toBe(true);
  });

  it('the same account sends its outbox', async () => {
    await client.signIn();
    await client.synchronize();

    expect(client.server.getRecord(CONTACT.id).phone).toBe('222');
  });

  it('another account sees neither the outbox nor the records', async () => {
    client.server.on('post /auth/verify', () => ({
      status: 200,
      data: { token: 'other-token', companyId: createId() },
    }));

    await client.signIn();
    await client.dispatch(loadCollection('contact'));

    expect(client.getOutbox()).toEqual([]);
    expect(client.getRecords('contact')).toEqual([]);
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    const client = await createClient();

    await client.dispatch(signOut());

    expect(client.server.requests).toMatchObject([
      {
        route: 'post /auth/sign-out',
        headers: { Authorization: 'Bearer test-token' },
      },
    ]);
  });

  it('revokes the session later if the server was unreachable', async () => {
    const client = await createClient();
    client.server.transport = dropRequest;
    await client.dispatch(signOut());
    client.server.transport = deliverRequest;
    client.server.requests.length = 0;

    await (await client.restart()).dispatch(revokeSignedOutSessions());

    expect(client.server.requests).toMatchObject([
      {
        route: 'post /auth/sign-out',
        headers: { Authorization: 'Bearer test-token' },
      },
    ]);
  });

  it('deletes the rows and files of the account', async () => {
    const { device, dispatch } = await createClient();
    await dispatch(
      addImage({
        uri: 'file:///photo.jpg',
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      }),
    );

    await dispatch(signOut());

    const rows = [...device.storage.databases.values()].flatMap(database => [
      ...database,
    ]);
    expect(rows).toEqual([
      ['session', 'null'],
      ['signedOutTokens', '[]'],
    ]);
    expect(device.files.paths.size).toBe(0);
  });
});
