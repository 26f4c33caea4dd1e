import {
  deleteRecord,
  discardMutation,
} from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import {
  createClient,
  DRAFT,
  FINAL_FIELDS,
  rejectAsInvalid,
} from './syncHelpers';

const FINALIZE = `post /documents/${DRAFT.id}/finalize`;
const PAYMENT = { id: createId(), documentId: DRAFT.id, amount: '500' };

let client;
const finalizeDraft = () => client.enqueueCommand('finalizeDocument', DRAFT.id);
const editDraft = async subject => {
  await client.saveRecord('document', DRAFT.id, { subject });
  await client.synchronize();
};
const discardFinalize = async () => {
  await client.dispatch(discardMutation(client.getOutbox()[0].id));
  await client.synchronize();
};
const acceptFinalize = () => ({
  status: 200,
  data: client.server.updateRecord('document', DRAFT.id, FINAL_FIELDS),
});

beforeEach(async () => {
  client = await createClient();
  client.server.on('post /payments', ({ data }) =>
    client.server.getRecord(DRAFT.id).finalizedAt
      ? {
          status: 200,
          data: client.server.updateRecord('payment', data.id, data),
        }
      : rejectAsInvalid(),
  );
  await finalizeDraft();
  await client.enqueueCommand('recordPayment', DRAFT.id, PAYMENT);
});

describe('a payment on an invoice with a pending number', () => {
  it('lowers the balance', () => {
    expect(client.getRecord('document', DRAFT.id).balance).toBe('690.00');
  });

  it('follows the finalize', async () => {
    client.server.on(FINALIZE, acceptFinalize);

    await client.synchronize();

    expect(client.server.listRecords('payment')).toMatchObject([PAYMENT]);
  });
});

describe('a payment behind a rejected finalize', () => {
  beforeEach(async () => {
    client.server.on(FINALIZE, rejectAsInvalid);
    await client.synchronize();
    client.server.on(FINALIZE, acceptFinalize);
  });

  it.each([
    ['no other step', () => {}],
    ['an edit', () => editDraft('Hall')],
    ['discarding the rejected one', discardFinalize],
  ])('follows the next finalize after %s', async (_step, runStep) => {
    await runStep();

    await finalizeDraft();
    await client.synchronize();

    expect(client.server.listRecords('payment')).toMatchObject([PAYMENT]);
    expect(client.getOutbox()).toEqual([]);
  });

  it('lets edits of the draft pass', async () => {
    await editDraft('Hall');
    await editDraft('Stairs');

    expect(client.server.getRecord(DRAFT.id).subject).toBe('Stairs');
  });

  it('prevents the deletion of the draft', async () => {
    await expect(
      client.dispatch(deleteRecord({ entityType: 'document', id: DRAFT.id })),
    ).rejects.toMatchObject({ code: 'payment_pending' });
  });
});
