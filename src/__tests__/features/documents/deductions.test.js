import fc from 'fast-check';
import deductionCases from '../../../../testdata/deductions.json';
import { buildConversion } from '../../../features/documents/conversion';
import { buildPartialConversion } from '../../../features/documents/partialConversion';
import {
  getBilledBreakdown,
  subtractBreakdown,
} from '../../../features/documents/vatBreakdown';
import {
  buildFinalOffer,
  buildFollowUp,
  buildLine,
  buildStoredDraft,
} from '../../utils/documentFixtures';

const DATE = '2027-02-01';

describe('calculateDeductionFields', () => {
  it.each(deductionCases)('$name', ({ documents: inputs, expected }) => {
    const documents = [];
    for (const { sourceIndex, lines, ...fields } of inputs) {
      const content = { ...fields, positions: lines.map(buildLine) };
      const source = documents[sourceIndex];
      documents.push(
        source
          ? buildFollowUp(source, content, documents)
          : buildFinalOffer(content),
      );
    }

    expect(documents.at(-1)).toMatchObject(expected);
  });

  it.each([
    ['ignores a draft', false, '1190.00'],
    ['deducts an invoice whose number is pending', true, '1071.00'],
  ])('%s', (_name, isNumberPending, expected) => {
    const order = buildFinalOffer({ type: 'order' });
    const partialInvoice = buildStoredDraft({
      type: 'partialInvoice',
      orderId: order.id,
      positions: [buildLine({ unitPrice: '100' })],
      isNumberPending,
    });

    const finalInvoice = buildFollowUp(order, { type: 'finalInvoice' }, [
      partialInvoice,
    ]);

    expect(finalInvoice.grossTotal).toBe(expected);
  });
});

describe('the invoices of an order', () => {
  const decimals = (min, max) =>
    fc.integer({ min, max }).map(hundredths => (hundredths / 100).toFixed(2));
  const priceModes = fc.constantFrom('net', 'gross');
  const orders = fc
    .record({
      type: fc.constant('order'),
      priceMode: priceModes,
      fixedPrice: fc.option(decimals(10000, 9000000), { freq: 2 }),
      positions: fc.array(
        fc
          .record({
            qty: decimals(400, 20000),
            unitPrice: decimals(4000, 90000),
            discountPct: decimals(0, 3000),
            vatRate: fc.constantFrom('0', '7', '8.1', '19'),
          })
          .map(buildLine),
        { minLength: 1, maxLength: 6 },
      ),
    })
    .map(buildFinalOffer);
  const portions = fc.record({
    mode: fc.constantFrom('percentage', 'amount', 'quantities'),
    percent: decimals(100, 4000),
    amount: decimals(100, 3000),
    priceMode: priceModes,
  });
  const credits = fc.record({
    mode: fc.constantFrom('all', 'percentage'),
    percent: decimals(100, 9000),
  });

  it('add up to the order to the cent at every VAT rate', () => {
    const checkOrder = (order, firstPortion, secondPortion, credit) => {
      const documents = [order];
      const issueDraft = (source, draft) => {
        documents.push(buildFollowUp(source, draft, documents));
        return documents.at(-1);
      };
      const issuePortion = (source, type, portion) =>
        issueDraft(
          source,
          buildPartialConversion(source, {
            type,
            date: DATE,
            portion: {
              ...portion,
              quantities: { [source.positions[0].id]: '1.37' },
            },
            documents,
          }),
        );

      const first = issuePortion(order, 'partialInvoice', firstPortion);
      const second = issuePortion(order, 'partialInvoice', secondPortion);
      const creditNote = issuePortion(first, 'creditNote', credit);
      const finalInvoice = issueDraft(
        order,
        buildConversion(order, { type: 'finalInvoice', date: DATE }),
      );

      const billed = subtractBreakdown(
        [finalInvoice, first, second].flatMap(getBilledBreakdown),
        getBilledBreakdown(creditNote),
      );
      expect(billed).toEqual(order.vatBreakdown);
    };

    fc.assert(fc.property(orders, portions, portions, credits, checkOrder), {
      seed: 5,
      numRuns: 200,
    });
  });
});
