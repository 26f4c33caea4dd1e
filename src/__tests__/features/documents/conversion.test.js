import {
  buildConversion,
  buildCopy,
} from '../../../features/documents/conversion';
import { buildGroup } from '../../../features/positions/positionBuilders';
import {
  buildFinalInvoice,
  buildFinalOffer,
  buildLine,
} from '../../utils/documentFixtures';

const date = '2027-02-01';
const optionalLine = buildLine({
  text: 'Doors',
  unitPrice: '100',
  isOptional: true,
});

describe('buildConversion', () => {
  it('builds an unnumbered draft linked to its source', () => {
    const offer = buildFinalOffer({ dueDate: '2027-01-30' });

    expect(buildConversion(offer, { type: 'order', date })).toMatchObject({
      type: 'order',
      status: 'draft',
      number: null,
      sourceDocId: offer.id,
      contactId: offer.contactId,
      date,
      dueDate: null,
    });
  });

  it('copies the tree under new IDs', () => {
    const group = buildGroup();
    const offer = buildFinalOffer({
      positions: [group, buildLine({ parentId: group.id })],
    });

    const [newGroup, newLine] = buildConversion(offer, {
      type: 'order',
      date,
    }).positions;

    expect(newGroup.id).not.toBe(group.id);
    expect(newLine.parentId).toBe(newGroup.id);
  });

  it('drops optional items that were not accepted', () => {
    const offer = buildFinalOffer({ positions: [buildLine(), optionalLine] });

    expect(
      buildConversion(offer, { type: 'order', date }).positions,
    ).toMatchObject([{ text: 'Walls' }]);
  });

  it.each([
    ['net', '1100'],
    ['gross', '1119'],
  ])(
    'raises a %s fixed price by accepted optional items',
    (priceMode, expected) => {
      const offer = buildFinalOffer({
        priceMode,
        fixedPrice: '1000',
        positions: [buildLine(), optionalLine],
      });

      const order = buildConversion(offer, {
        type: 'order',
        date,
        acceptedItemIds: [optionalLine.id],
      });

      expect(order.fixedPrice).toBe(expected);
    },
  );

  it('keeps time entry references', () => {
    const offer = buildFinalOffer({
      positions: [buildLine({ timeEntryIds: ['entry'] })],
    });

    expect(
      buildConversion(offer, { type: 'invoice', date }).positions[0]
        .timeEntryIds,
    ).toEqual(['entry']);
  });
});

describe('buildCopy', () => {
  it('builds an unlinked, unpaid draft', () => {
    const invoice = buildFinalInvoice({
      sourceDocId: 'order',
      paidTotal: '500',
    });

    expect(buildCopy(invoice, { date })).toMatchObject({
      type: 'invoice',
      status: 'draft',
      sourceDocId: null,
      paidTotal: '0',
    });
  });

  it('keeps the tender and the item numbers of a bid', () => {
    const bid = buildFinalOffer({
      tenderId: 'tender',
      positions: [buildLine({ itemNumber: '01.010' })],
    });

    expect(buildCopy(bid, { date })).toMatchObject({
      tenderId: 'tender',
      positions: [{ itemNumber: '01.010' }],
    });
  });

  it('drops time entry references', () => {
    const invoice = buildFinalInvoice({
      positions: [buildLine({ timeEntryIds: ['entry'] })],
    });

    expect(buildCopy(invoice, { date }).positions[0]).not.toHaveProperty(
      'timeEntryIds',
    );
  });
});
