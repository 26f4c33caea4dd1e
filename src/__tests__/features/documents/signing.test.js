import { signDocument } from '../../../features/documents/documentsThunks';
import { retryMutation } from '../../../features/records/recordsThunks';
import { pullChanges } from '../../../features/sync/pullThunks';
import {
  buildFinalOffer,
  buildLine,
  CUSTOMER,
} from '../../utils/documentFixtures';
import { createClient } from '../sync/syncHelpers';

const item = buildLine({ unitPrice: '1000.00' });
const offer = buildFinalOffer({ positions: [item] });

let client;
beforeEach(async () => {
  client = await createClient({
    records: { contact: [CUSTOMER], document: [offer] },
  });
  client.server.on(`post /documents/${offer.id}/signatures`, ({ data }) => ({
    status: 200,
    data,
  }));
  await client.dispatch(
    signDocument({
      document: offer,
      signerName: 'Helen Marsh',
      strokes: [[[0, 0]]],
    }),
  );
});

describe('a pending signature', () => {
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
