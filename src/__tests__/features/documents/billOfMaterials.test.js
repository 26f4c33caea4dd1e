import {
  buildBillOfMaterials,
  buildPurchaseOrders,
} from '../../../features/documents/billOfMaterials';
import { buildFinalOffer, buildLine } from '../../utils/documentFixtures';

const PAINT = {
  id: 'paint',
  kind: 'material',
  name: 'Wall paint',
  supplierId: 'paint-supplier',
  buyPrice: '52',
  buyUnit: 'bucket',
  unitFactor: '10',
  buyMin: '0',
  buyMultiple: '1',
};
const PLASTER = { ...PAINT, id: 'plaster', supplierId: 'plaster-supplier' };

const getProduct = id => [PAINT, PLASTER].find(product => product.id === id);

const listRows = (...lines) =>
  buildBillOfMaterials(lines.map(buildLine), getProduct);

describe('buildBillOfMaterials', () => {
  it('sums bundle components and lines before it rounds to purchase units', () => {
    const components = [{ productId: PAINT.id, qtyPerUnit: '0.3' }];

    const rows = listRows(
      { qty: '40', components },
      { productId: PAINT.id, qty: '5' },
    );

    expect(rows).toMatchObject([
      {
        neededQty: '17',
        purchaseItem: { qty: '2', unit: 'bucket', unitPrice: '52' },
      },
    ]);
  });

  it('leaves out labor and optional lines', () => {
    expect(
      listRows(
        { productKind: 'labor' },
        { productId: PAINT.id, isOptional: true },
      ),
    ).toEqual([]);
  });

  it('prices a free-text line at its cost, never at its sales price', () => {
    const [row] = listRows({ unitPrice: '90', unitCost: '60' });

    expect(row.purchaseItem.unitPrice).toBe('60');
  });
});

describe('buildPurchaseOrders', () => {
  const order = buildFinalOffer({
    type: 'order',
    fixedPrice: '900',
    taxTreatment: 'reverseCharge',
  });
  const drafts = buildPurchaseOrders(order, {
    rows: listRows({ productId: PAINT.id }, { productId: PLASTER.id }),
    date: '2027-02-01',
  });

  it('builds one linked draft for each supplier', () => {
    expect(drafts).toMatchObject([
      {
        contactId: PAINT.supplierId,
        sourceDocId: order.id,
        positions: [{ productId: PAINT.id }],
      },
      {
        contactId: PLASTER.supplierId,
        sourceDocId: order.id,
        positions: [{ productId: PLASTER.id }],
      },
    ]);
  });

  it('drops the fixed price and the tax treatment of the customer', () => {
    expect(drafts[0]).toMatchObject({
      fixedPrice: null,
      taxTreatment: 'standard',
    });
  });
});
