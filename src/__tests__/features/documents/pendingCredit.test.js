import { finalizeDocument } from '../../../features/documents/documentsThunks';
import {
  buildFinalInvoice,
  buildLine,
  buildStoredDraft,
} from '../../utils/documentFixtures';
import { createClient } from '../sync/syncHelpers';

/** Finalizes a credit note offline, and returns its invoice over 1,190.00 as screens show it. */
const creditInvoice = async (creditNet, invoiceFields) => {
  const invoice = buildFinalInvoice(invoiceFields);
  const creditNote = buildStoredDraft({
    type: 'creditNote',
    sourceDocId: invoice.id,
    positions: [buildLine({ unitPrice: creditNet })],
  });
  const client = await createClient({
    records: { document: [invoice, creditNote] },
  });
  await client.dispatch(finalizeDocument(creditNote.id));
  return client.getRecord('document', invoice.id);
};

describe('a credit note whose number is pending', () => {
  it('lowers the balance of its invoice', async () => {
    const invoice = await creditInvoice('100');

    expect(invoice.balance).toBe('1071.00');
  });

  it('reverses write-offs first', async () => {
    const invoice = await creditInvoice('100', { writtenOffTotal: '19' });

    expect(invoice.balance).toBe('1071.00');
  });

  it('cancels an invoice that it credits in full', async () => {
    const invoice = await creditInvoice('1000');

    expect(invoice.status).toBe('cancelled');
  });

  it('waives only the unpaid fees of a cancelled invoice', async () => {
    const invoice = await creditInvoice('1000', {
      feeTotal: '5',
      paidTotal: '1192',
    });

    expect(invoice.feeTotal).toBe('2.00');
  });
});
