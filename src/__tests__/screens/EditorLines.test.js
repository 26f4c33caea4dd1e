import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../features/catalog/productRules';
import {
  selectDocumentPositions,
  selectRecord,
} from '../../features/records/recordsSelectors';
import { buildLine, buildStoredDraft } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { renderDocument } from '../utils/renderDocumentScreens';
import { TEST_COMPANY } from '../utils/testStore';
import { buildStoredEntry } from '../utils/timeFixtures';

const primer = buildProduct({
  id: 'primer',
  version: 1,
  name: 'Primer',
  sellPrice: '8',
  sellUnit: 'l',
  sellMultiple: '5',
  discountTiers: [{ minQty: '50', percent: '10' }],
});

const renderPrimerDraft = (lineFields, documentFields) => {
  const line = buildLine({
    text: 'Primer',
    productId: primer.id,
    qty: '5',
    unit: 'l',
    unitPrice: '8',
    unitCost: '6',
    ...lineFields,
  });
  return renderDocument(
    buildStoredDraft({ positions: [line], ...documentFields }),
    { product: [primer] },
  );
};

describe('lines in the editor', () => {
  it('reports a quantity that is raised on saving', async () => {
    await renderPrimerDraft();
    await pressButton(/^Primer/);

    await fillField('Quantity', '7');
    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/10 l/);
  });

  it('keeps a typed discount when the quantity reaches a tier', async () => {
    await renderPrimerDraft();
    await pressButton(/^Primer/);

    await fillField('Discount', '3');
    await fillField('Quantity', '50');

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('3');
  });

  it('offers to keep the old price when a quantity edit changes it', async () => {
    await renderPrimerDraft({ unitPrice: '7' });
    await pressButton(/^Primer/);
    await fillField('Quantity', '10');

    await pressButton('Keep it');
    await pressButton('Save');

    expect(screen.getByText(/10 l × €7\.00/)).toBeOnTheScreen();
  });

  it('stores the labor share of a typed line as its labor price', async () => {
    const draft = buildStoredDraft({
      positions: [buildLine({ text: 'Walls', unitPrice: '14.50' })],
    });
    const { store } = await renderDocument(draft);
    await pressButton(/^Walls/);
    await pressButton('More');

    await fillField('Labor share', '70');
    await pressButton('Save');

    expect(selectDocumentPositions(store.getState(), draft.id)).toEqual([
      expect.objectContaining({ unitLaborPrice: '10.15' }),
    ]);
  });

  it('credits an invoiced line without catalog rules', async () => {
    await renderPrimerDraft(
      { unitPrice: '7' },
      { type: 'creditNote', sourceDocId: 'invoice' },
    );
    await pressButton(/^Primer/);

    await fillField('Quantity', '2');
    await pressButton('Save');

    expect(screen.getByText(/2 l × €7\.00/)).toBeOnTheScreen();
  });

  it('shows cost and margin only on request', async () => {
    await renderPrimerDraft();
    expect(screen.queryByText(/Margin/)).toBeNull();

    await pressButton('More actions');
    await pressButton('Show cost and margin');

    expect(
      screen.getAllByText('Cost €30.00 · Margin €10.00 (25%)'),
    ).toHaveLength(2);
  });

  it('shows no prices on a delivery note', async () => {
    await renderPrimerDraft({}, { type: 'deliveryNote' });

    await pressButton(/^Primer/);

    expect(screen.queryByText(/€/, { includeHiddenElements: true })).toBeNull();
  });

  it('adds tracked time to an hourly report', async () => {
    await renderDocument(
      buildStoredDraft({ type: 'hourlyReport', siteId: 'site', positions: [] }),
      {
        timeEntry: [buildStoredEntry({ siteId: 'site', end: '08:50' })],
      },
    );

    await pressButton('Add time');
    await pressButton(/^Continue with/);
    await fillField('Price per hour', '60');
    await pressButton('Add hours');

    expect(screen.getByText(/^Net €50\.00/)).toBeOnTheScreen();
  });

  it('stores the fault of a repair order', async () => {
    await renderPrimerDraft({}, { type: 'repairOrder' });
    await pressButton(/^Fault/);

    await fillField('Fault', 'Gutter leaks');
    await pressButton('Save');

    expect(screen.getByText('Gutter leaks')).toBeOnTheScreen();
  });
});

describe('tracked time on an invoice', () => {
  const addHours = async () => {
    await pressButton('Time');
    await pressButton(/^Continue with/);
    await fillField('Price per hour', '60');
    await pressButton('Add hours');
  };
  const invoice = buildStoredDraft({
    type: 'invoice',
    siteId: 'site',
    serviceStartDate: '2026-12-01',
    serviceEndDate: '2026-12-04',
  });
  const timeEntry = [
    buildStoredEntry({
      siteId: 'site',
      date: '2026-12-09',
      activity: 'Masking',
    }),
  ];

  it('extends the work period to the added hours', async () => {
    const { store } = await renderDocument(invoice, { timeEntry });

    await addHours();

    expect(
      selectRecord(store.getState(), 'document', invoice.id),
    ).toMatchObject({
      serviceStartDate: '2026-12-01',
      serviceEndDate: '2026-12-09',
    });
  });

  it('dates the line without an English month name for a German company', async () => {
    const company = [{ ...TEST_COMPANY, locale: 'de-DE' }];
    await renderDocument(invoice, { timeEntry, company });

    await addHours();

    await pressButton(/^Masking/);
    await pressButton('More');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      /^09\.12\.2026, /,
    );
  });
});
