import { loadCollection } from '../../../features/records/recordsThunks';
import { selectInitialSyncProgress } from '../../../features/sync/syncSelectors';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import { CONTACT, createClient, failWrite } from './syncHelpers';

describe('an interrupted first sync', () => {
  const deliverFirstPage = (request, deliver) =>
    request.params.cursor ? undefined : deliver(request);
  let client;

  beforeEach(async () => {
    const products = Array.from({ length: 999 }, () => ({ id: createId() }));
    client = await createClient({
      isSignedIn: false,
      records: { product: products },
    });
    await client.signIn();
    await client.synchronize(deliverFirstPage);
  });

  it('reports its progress', () => {
    expect(client.select(selectInitialSyncProgress)).toBe(0.4);
  });

  it('resumes at its cursor after a restart', async () => {
    const restarted = await client.restart();
    client.server.requests.length = 0;

    await restarted.synchronize();
    await restarted.dispatch(loadCollection('product'));

    expect(client.server.requests.map(({ params }) => params.cursor)).toEqual([
      '400',
      '800',
    ]);
    expect(restarted.getRecords('product')).toHaveLength(999);
  });
});

it('pulls a page again whose records could not be stored', async () => {
  const client = await createClient();
  client.server.updateRecord('contact', CONTACT.id, { phone: '333' });
  client.device.storage.beforeWrite = jest
    .fn()
    .mockImplementationOnce(failWrite);
  await client.synchronize();

  await client.synchronize();

  expect(client.getRecord('contact', CONTACT.id).phone).toBe('333');
});

it('skips entity types that this version does not know', async () => {
  const client = await createClient();
  client.server.updateRecord('vehicle', createId(), {});
  client.server.setRecord('contact', CONTACT.id, null);

  await client.synchronize();

  expect(client.getRecords('contact')).toEqual([]);
});

describe('after the server was restored from a backup', () => {
  let client;
  beforeEach(async () => {
    client = await createClient();
    client.server.on('get /sync/changes', () => {
      client.server.off('get /sync/changes');
      return buildProblem(409, 'feed_reset');
    });
    await client.synchronize();
  });

  it('reads the feed from its start', () => {
    expect(client.server.requests.at(-1).params.cursor).toBeNull();
  });

  it('leaves a notice', () => {
    expect(client.getOutbox()).toMatchObject([
      { kind: 'notice', rejection: { code: 'feed_reset' } },
    ]);
  });
});
