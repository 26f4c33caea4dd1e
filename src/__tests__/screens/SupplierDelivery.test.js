import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../features/catalog/productRules';
import { readClipboard } from '../../features/positions/positionsThunks';
import { selectRecords } from '../../features/records/recordsSelectors';
import {
  buildFinalOffer,
  buildLine,
  buildStoredDraft,
  CUSTOMER,
} from '../utils/documentFixtures';
import { pressButton } from '../utils/interactions';
import { renderDocument } from '../utils/renderDocumentScreens';

const paint = buildProduct({
  id: 'paint',
  version: 1,
  name: 'Paint',
  sellPrice: '10',
  sellUnit: 'l',
  buyPrice: '52',
  buyUnit: 'bucket',
  unitFactor: '10',
});
const positions = [
  buildLine({
    text: 'Paint',
    productId: paint.id,
    qty: '2',
    unit: 'bucket',
    unitPrice: '52',
  }),
];
const purchaseOrder = buildFinalOffer({ type: 'purchaseOrder', positions });
const deliveryNote = buildStoredDraft({
  type: 'deliveryNote',
  sourceDocId: purchaseOrder.id,
  positions,
});

const renderDeliveryNote = () =>
  renderDocument(deliveryNote, {
    document: [purchaseOrder, deliveryNote],
    product: [paint],
  });

describe('the delivery note of a purchase order', () => {
  it('gives a sales document its copied line at the sales price', async () => {
    const { store } = await renderDeliveryNote();
    await pressButton('Options for Paint');
    await pressButton('Copy');

    const pastedLines = await store.dispatch(
      readClipboard({ contactId: CUSTOMER.id, isPurchase: false }),
    );

    expect(pastedLines).toMatchObject([
      { qty: '20', unit: 'l', unitPrice: '10' },
    ]);
  });

  it('cannot be saved as a sample', async () => {
    await renderDeliveryNote();

    await pressButton('More actions');

    expect(screen.queryByText('Save as sample')).toBeNull();
  });

  it('is copied as another delivery of that purchase order', async () => {
    const { store } = await renderDeliveryNote();

    await pressButton('More actions');
    await pressButton('Copy');

    const deliveries = selectRecords(store.getState(), 'document').filter(
      ({ sourceDocId }) => sourceDocId === purchaseOrder.id,
    );
    expect(deliveries).toHaveLength(2);
  });
});
