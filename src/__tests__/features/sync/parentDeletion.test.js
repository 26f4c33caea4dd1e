import {
  deleteRecord,
  retryMutation,
} from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import { CONTACT, createClient } from './syncHelpers';

const NOTE = {
  id: createId(),
  targetType: 'contact',
  targetId: CONTACT.id,
  text: 'Ring twice',
};

let client;
const deleteContact = () =>
  client.dispatch(deleteRecord({ entityType: 'contact', id: CONTACT.id }));

beforeEach(async () => {
  client = await createClient({
    records: { contact: [CONTACT], note: [NOTE] },
  });
  client.server.on(
    `delete /contacts/${CONTACT.id}`,
    (request, handleByDefault) => {
      const { data: page } = handleByDefault({
        route: 'get /sync/changes',
        url: '/sync/changes',
        params: { cursor: request.params.seenCursor },
      });
      return page.changes.some(({ record }) => record?.targetId === CONTACT.id)
        ? buildProblem(409, 'stale_version')
        : handleByDefault(request);
    },
  );
});

describe.each([
  ['added', createId()],
  ['edited', NOTE.id],
])('deleting a contact after another device %s a note', (_action, noteId) => {
  beforeEach(async () => {
    await deleteContact();
    client.server.updateRecord('note', noteId, {
      ...NOTE,
      text: 'Key at no. 4',
    });
    await client.synchronize();
  });

  it('needs a review', () => {
    expect(client.getOutbox()).toMatchObject([
      { rejection: { code: 'children_changed' } },
    ]);
    expect(client.getRecord('contact', CONTACT.id)).toMatchObject(CONTACT);
  });

  it('succeeds once it is confirmed', async () => {
    await client.dispatch(retryMutation(client.getOutbox()[0].id));
    await client.synchronize();

    expect(client.server.getRecord(CONTACT.id)).toBeNull();
  });
});

it("needs no review for this device's own notes", async () => {
  await client.saveRecord('note', NOTE.id, { text: 'Ring once' });
  await client.saveRecord('note', createId(), NOTE);
  await deleteContact();

  await client.synchronize();

  expect(client.server.getRecord(CONTACT.id)).toBeNull();
});
