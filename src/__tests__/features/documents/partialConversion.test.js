import {
  convertDocument,
  loadUsedQuantities,
} from '../../../features/documents/conversionThunks';
import { buildPartialConversion } from '../../../features/documents/partialConversion';
import { buildGroup } from '../../../features/positions/positionBuilders';
import { selectRecord } from '../../../features/records/recordsSelectors';
import {
  buildFinalInvoice,
  buildFinalOffer,
  buildFollowUp,
  buildLine,
} from '../../utils/documentFixtures';
import { createTestStore } from '../../utils/testStore';

const buildOrder = fields => buildFinalOffer({ type: 'order', ...fields });

const convertPortion = (source, portion, type = 'partialInvoice') =>
  buildFollowUp(
    source,
    buildPartialConversion(source, {
      type,
      date: '2027-02-01',
      portion,
      documents: [source],
    }),
  );

describe('buildPartialConversion', () => {
  it('takes a percentage of each VAT rate', () => {
    const positions = [
      buildLine(),
      buildLine({ unitPrice: '500', vatRate: '7' }),
    ];

    const invoice = convertPortion(buildOrder({ positions }), {
      mode: 'percentage',
      percent: '30',
    });

    expect(invoice.vatBreakdown).toEqual([
      { vatRate: '7', net: '150.00', vat: '10.50' },
      { vatRate: '19', net: '300.00', vat: '57.00' },
    ]);
  });

  it('takes a percentage of the fixed price, not of the lines', () => {
    const order = buildOrder({ priceMode: 'gross', fixedPrice: '1000' });

    const invoice = convertPortion(order, {
      mode: 'percentage',
      percent: '30',
    });

    expect(invoice.grossTotal).toBe('300.00');
  });

  it('gives a percentage its proportion of the labor', () => {
    const positions = [
      buildLine({ unitPrice: '400', productKind: 'labor' }),
      buildLine({ unitPrice: '600', unitLaborPrice: '200' }),
    ];

    const invoice = convertPortion(
      buildOrder({ positions, fixedPrice: '900' }),
      {
        mode: 'percentage',
        percent: '50',
      },
    );

    expect(invoice.positions).toMatchObject([
      { unitPrice: '450.00', unitLaborPrice: '270.00' },
    ]);
  });

  it('keeps a gross amount that no net amount results in', () => {
    const portion = { mode: 'amount', amount: '100.05', priceMode: 'gross' };

    expect(convertPortion(buildOrder(), portion).grossTotal).toBe('100.05');
  });

  it('gives quantities their proportion of a fixed price', () => {
    const item = buildLine({ qty: '100', unitPrice: '10' });
    const order = buildOrder({ positions: [item], fixedPrice: '900' });

    const invoice = convertPortion(order, {
      mode: 'quantities',
      quantities: { [item.id]: '25' },
    });

    expect(invoice.netTotal).toBe('225.00');
  });

  it('turns a credit of the whole amount into a cancellation', () => {
    const portion = { mode: 'amount', amount: '1190', priceMode: 'gross' };

    const creditNote = convertPortion(
      buildFinalInvoice(),
      portion,
      'creditNote',
    );

    expect(creditNote.isCancellation).toBe(true);
  });

  it('keeps only the groups above the chosen items', () => {
    const kitchen = buildGroup({ text: 'Kitchen' });
    const hall = buildGroup({ text: 'Hall' });
    const item = buildLine({ parentId: kitchen.id });
    const positions = [kitchen, hall, item, buildLine({ parentId: hall.id })];

    const invoice = convertPortion(buildOrder({ positions }), {
      mode: 'quantities',
      quantities: { [item.id]: '1' },
    });

    expect(invoice.positions.map(({ text }) => text)).toEqual([
      'Kitchen',
      'Walls',
    ]);
  });
});

describe('loadUsedQuantities', () => {
  it('sums what partial invoices took, less what was credited', async () => {
    const takeQuantity = (source, qty, type) =>
      convertPortion(
        source,
        { mode: 'quantities', quantities: { [source.positions[0].id]: qty } },
        type,
      );
    const item = buildLine({ qty: '100' });
    const order = buildOrder({ positions: [item] });
    const invoice = takeQuantity(order, '30');
    const creditNote = takeQuantity(invoice, '5', 'creditNote');
    const { store } = await createTestStore({
      records: {
        document: [order, invoice, creditNote, takeQuantity(order, '20')],
      },
    });

    const quantities = await store.dispatch(loadUsedQuantities(order.id));

    expect(quantities).toEqual({ [item.id]: '45' });
  });
});

describe('convertDocument', () => {
  it('bills a delivery note at its proportion of the order’s fixed price', async () => {
    const order = buildOrder({ fixedPrice: '900' });
    const deliveryNote = buildFollowUp(order, {
      type: 'deliveryNote',
      positions: [buildLine({ qty: '0.5' })],
    });
    const { store } = await createTestStore({
      records: { document: [order, deliveryNote] },
    });

    const id = await store.dispatch(
      convertDocument({ documentId: deliveryNote.id, type: 'invoice' }),
    );

    expect(selectRecord(store.getState(), 'document', id).netTotal).toBe(
      '450.00',
    );
  });
});
