import { createFormat } from '../../../context/FormatContext';
import {
  findBillingError,
  findBillingWarning,
  findConversionError,
  findDuplicateWarning,
} from '../../../features/documents/billingChecks';
import {
  buildFinalOffer,
  buildFollowUp,
  buildLine,
} from '../../utils/documentFixtures';

const format = createFormat();
const order = buildFinalOffer({ type: 'order' });
const partialInvoice = buildFollowUp(order, {
  type: 'partialInvoice',
  number: 'PAR-0001',
  positions: [buildLine({ unitPrice: '600' })],
});
const documents = [order, partialInvoice];
const finalInvoice = buildFollowUp(
  order,
  { type: 'finalInvoice', number: 'FIN-0001' },
  documents,
);

const buildDraft = (source, type, unitPrice) => ({
  ...buildFollowUp(
    source,
    { type, positions: [buildLine({ unitPrice })] },
    documents,
  ),
  finalizedAt: null,
});

describe('findConversionError', () => {
  it('allows no invoice after the final invoice', () => {
    expect(
      findConversionError(order, 'partialInvoice', [
        ...documents,
        finalInvoice,
      ]),
    ).toContain('FIN-0001');
  });

  it('allows no credit on a deducted invoice', () => {
    expect(
      findConversionError(partialInvoice, 'creditNote', [
        ...documents,
        finalInvoice,
      ]),
    ).toContain('FIN-0001');
  });

  it('allows a credit on the final invoice', () => {
    expect(
      findConversionError(finalInvoice, 'creditNote', [
        ...documents,
        finalInvoice,
      ]),
    ).toBeNull();
  });
});

describe('findBillingError', () => {
  it('names the amount to credit before a final invoice with a negative remainder', () => {
    const draft = buildDraft(order, 'finalInvoice', '500');

    expect(findBillingError(draft, documents, format)).toContain('€119.00');
  });

  it('names what is left to credit', () => {
    const draft = buildDraft(partialInvoice, 'creditNote', '601');

    expect(findBillingError(draft, documents, format)).toContain('€714.00');
  });
});

describe('findBillingWarning', () => {
  it('names the amount by which partial invoices exceed their order', () => {
    const draft = buildDraft(order, 'partialInvoice', '500');

    expect(findBillingWarning(draft, documents, format)).toContain('€119.00');
  });
});

describe('findDuplicateWarning', () => {
  it('warns about a plain invoice after a partial one', () => {
    expect(findDuplicateWarning(order, 'invoice', documents)).toContain(
      'PAR-0001',
    );
  });

  it('accepts a final invoice after a partial one', () => {
    expect(findDuplicateWarning(order, 'finalInvoice', documents)).toBeNull();
  });

  it('warns about invoicing a delivery note whose order is invoiced', () => {
    const deliveryNote = buildFollowUp(order, { type: 'deliveryNote' });

    expect(findDuplicateWarning(deliveryNote, 'invoice', documents)).toContain(
      'PAR-0001',
    );
  });
});
