import {
  finalizeDocument,
  signDocument,
} from '../../../features/documents/documentsThunks';
import { retryMutation } from '../../../features/records/recordsThunks';
import { pullChanges } from '../../../features/sync/pullThunks';
import {
  buildFinalOffer,
  buildLine,
  buildStoredDraft,
  CUSTOMER,
  TIMESTAMP,
} from '../../utils/documentFixtures';
import { createClient } from '../sync/syncHelpers';

const item = buildLine({ unitPrice: '1000.00' });
const offer = buildFinalOffer({ positions: [item] });

const signOffer = document =>
  signDocument({ document, signerName: 'Helen Marsh', strokes: [[[0, 0]]] });

describe('a pending signature', () => {
  let client;
  beforeEach(async () => {
    client = await createClient({
      records: { contact: [CUSTOMER], document: [offer] },
    });
    client.server.on(`post /documents/${offer.id}/signatures`, ({ data }) => ({
      status: 200,
      data,
    }));
    await client.dispatch(signOffer(offer));
  });

  it('accepts its offer at once', () => {
    expect(client.getRecord('document', offer.id).acceptedAt).toEqual(
      expect.any(String),
    );
  });

  it('is sent after the server has filled in defaults and normalized decimals', async () => {
    client.server.updateRecord('document', offer.id, {
      dueDate: '2027-02-03',
      positions: [{ ...item, unitPrice: '1000' }],
    });
    await client.dispatch(pullChanges());

    await client.synchronize();

    expect(client.getWriteRequests().at(-1).data.signerName).toBe(
      'Helen Marsh',
    );
  });

  it('stays rejected on retry if a line has changed since signing', async () => {
    client.server.updateRecord('document', offer.id, {
      positions: [{ ...item, text: 'Ceilings' }],
    });
    await client.dispatch(pullChanges());
    await client.synchronize();

    await client.dispatch(retryMutation(client.getOutbox()[0].id));
    await client.synchronize();

    expect(client.getOutbox()).toMatchObject([
      { rejection: { code: 'signed_content_changed' } },
    ]);
  });
});

describe('a signature behind a pending finalize', () => {
  it('is rejected if another device finalized other content first', async () => {
    const draft = buildStoredDraft();
    const client = await createClient({ records: { document: [draft] } });
    await client.dispatch(finalizeDocument(draft.id));
    await client.dispatch(signOffer(draft));
    const data = client.server.updateRecord('document', draft.id, {
      subject: 'Other work',
      finalizedAt: TIMESTAMP,
    });
    client.server.on(`post /documents/${draft.id}/finalize`, () => ({
      status: 200,
      data,
    }));

    await client.synchronize();

    expect(client.getOutbox().at(-1).rejection.code).toBe(
      'signed_content_changed',
    );
  });
});
