import { retryMutation } from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import {
  createClient,
  deliverRequest,
  DRAFT,
  dropPulls,
  dropRequest,
  FINAL_FIELDS,
  INVOICE,
  loseWriteResponses,
  rejectAsInvalid,
} from './syncHelpers';

let client;
beforeEach(async () => {
  client = await createClient();
});

describe('a payment', () => {
  const recordPayment = amount =>
    client.enqueueCommand('recordPayment', INVOICE.id, {
      id: createId(),
      documentId: INVOICE.id,
      amount,
    });
  const getPaidTotal = () =>
    Number(client.getRecord('document', INVOICE.id).paidTotal);

  beforeEach(() => {
    const { server } = client;
    server.on('post /payments', ({ data }) => {
      const paidTotal =
        Number(server.getRecord(INVOICE.id).paidTotal) + Number(data.amount);
      server.updateRecord('document', INVOICE.id, {
        paidTotal: String(paidTotal),
      });
      return {
        status: 200,
        data: server.updateRecord('payment', data.id, data),
      };
    });
  });

  it.each([
    ['an immediate success', deliverRequest],
    ['a dropped request', dropRequest],
    ['a pull after a lost response', loseWriteResponses],
    ['a failed pull after the response', dropPulls],
  ])(
    'counts exactly once in every state during %s',
    async (_scenario, transport) => {
      await recordPayment('500');
      const paidTotals = new Set();
      const paymentCounts = new Set();
      client.store.subscribe(() => {
        paidTotals.add(getPaidTotal());
        paymentCounts.add(client.getRecords('payment').length);
      });

      await client.synchronize(transport);
      await client.synchronize();

      expect([...paidTotals]).toEqual([500]);
      expect([...paymentCounts]).toEqual([1]);
      expect(client.getOutbox()).toEqual([]);
    },
  );

  it('stays counted while an earlier one is confirmed', async () => {
    await recordPayment('500');
    await recordPayment('690');
    const paidTotals = new Set();
    client.store.subscribe(() => paidTotals.add(getPaidTotal()));

    await client.synchronize();

    expect([...paidTotals]).toEqual([1190]);
  });

  it('has no effect once rejected', async () => {
    client.server.on('post /payments', rejectAsInvalid);
    await recordPayment('500');

    await client.synchronize();

    expect(getPaidTotal()).toBe(0);
    expect(client.getRecords('payment')).toEqual([]);
  });
});

describe('finalize', () => {
  const FINALIZE = `post /documents/${DRAFT.id}/finalize`;
  const finalizeDraft = () =>
    client.enqueueCommand('finalizeDocument', DRAFT.id);
  const getDraft = () => client.getRecord('document', DRAFT.id);
  const handleFinalize = ({ data }) =>
    data.version === client.server.getRecord(DRAFT.id).version
      ? {
          status: 200,
          data: client.server.updateRecord('document', DRAFT.id, FINAL_FIELDS),
        }
      : buildProblem(409, 'stale_version');

  beforeEach(() => {
    client.server.on(FINALIZE, handleFinalize);
  });

  it('marks the draft as pending its number while offline', async () => {
    await finalizeDraft();
    await client.synchronize(dropRequest);

    expect(getDraft()).toMatchObject({ number: null, isNumberPending: true });
  });

  it('follows an own edit whose response was lost', async () => {
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await finalizeDraft();

    await client.synchronize(loseWriteResponses);
    await client.synchronize();

    expect(getDraft()).toMatchObject({ number: 'INV-1', subject: 'Hall' });
  });

  it('needs a new confirmation after a merge changed the content', async () => {
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await finalizeDraft();
    client.server.updateRecord('document', DRAFT.id, { positions: [] });

    await client.synchronize();

    expect(client.getOutbox()).toMatchObject([
      { rejection: { code: 'review_required' } },
    ]);
    expect(getDraft()).not.toHaveProperty('isNumberPending');
  });

  it('succeeds once the changed content is confirmed', async () => {
    await finalizeDraft();
    client.server.updateRecord('document', DRAFT.id, { subject: 'Stairs' });
    await client.synchronize();

    await client.dispatch(retryMutation(client.getOutbox()[0].id));
    await client.synchronize();

    expect(getDraft().number).toBe('INV-1');
  });

  it('does not lock a draft whose edit was rejected', async () => {
    client.server.on(`put /documents/${DRAFT.id}`, rejectAsInvalid);
    await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });
    await finalizeDraft();

    await client.synchronize();

    expect(getDraft()).not.toHaveProperty('isNumberPending');
  });

  describe('after a rejection', () => {
    beforeEach(async () => {
      client.server.on(FINALIZE, rejectAsInvalid);
      await finalizeDraft();
      await client.synchronize();
      client.server.on(FINALIZE, handleFinalize);
    });

    it('is withdrawn by an edit', async () => {
      await client.saveRecord('document', DRAFT.id, { subject: 'Hall' });

      expect(client.getOutbox()).toMatchObject([{ kind: 'save' }]);
    });

    it('is replaced by finalizing again', async () => {
      await finalizeDraft();
      await client.synchronize();

      expect(getDraft().number).toBe('INV-1');
      expect(client.getOutbox()).toEqual([]);
    });
  });
});
