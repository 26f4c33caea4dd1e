import { randomUUID } from 'node:crypto';
import moment from 'moment';
import {
  buildGroup,
  buildItem,
  createPayment,
  finalizeDocument,
  getRelativeDate,
} from '../../api/builders.js';
import {
  buildProductItem,
  createDemoDraft,
  issueDemoDocument,
} from '../demoBuilders.js';

const SIGNATURE_STROKES = [
  Array.from({ length: 160 }, (_, index) => [
    20 + index * 1.4 + 12 * Math.sin(index / 3),
    40 + (26 - index / 8) * Math.cos(index / 3),
  ]),
];

const createSignedDocument = async (api, fields) => {
  const document = await finalizeDocument(
    api,
    await createDemoDraft(api, fields),
  );
  await api.post(`/documents/${document.id}/signatures`, {
    id: randomUUID(),
    signerName: fields.contact.persons[0].name,
    signedAt: moment().subtract(fields.daysAgo, 'days').toISOString(),
    strokes: SIGNATURE_STROKES,
  });
  return document;
};

const buildPurchaseItem = (product, qty) =>
  buildProductItem(product, qty, {
    description: '',
    unit: product.buyUnit,
    unitPrice: product.buyPrice,
    unitCost: product.buyPrice,
  });

/** An order in progress: signed offer, paint ordered, deposit paid, final invoice still to come. */
const seedAtticJob = async (api, { contacts, products }) => {
  const job = {
    contact: contacts.millLane,
    subject: 'Attic flat, plaster and paint',
    positions: [
      buildGroup({ kind: 'trade', text: 'Plastering' }, [
        buildProductItem(products.plaster, '180'),
        buildProductItem(products.cornerBead, '22'),
        buildProductItem(products.plasterer, '24'),
      ]),
      buildGroup({ kind: 'trade', text: 'Painting' }, [
        buildProductItem(products.primer, '12'),
        buildProductItem(products.wallPaint, '35'),
        buildProductItem(products.painter, '20'),
        buildProductItem(products.doors, '3'),
      ]),
    ],
  };
  const offer = await createSignedDocument(api, {
    ...job,
    type: 'offer',
    daysAgo: 1,
  });
  const order = await issueDemoDocument(api, {
    ...job,
    type: 'order',
    daysAgo: 1,
    sourceDocId: offer.id,
  });
  const followUp = { ...job, daysAgo: 1, sourceDocId: order.id };
  await issueDemoDocument(api, {
    ...followUp,
    type: 'purchaseOrder',
    contact: contacts.paintSupplier,
    dueDate: getRelativeDate(4),
    positions: [
      buildPurchaseItem(products.primer, '3'),
      buildPurchaseItem(products.wallPaint, '4'),
    ],
  });
  const deposit = await issueDemoDocument(api, {
    ...followUp,
    type: 'partialInvoice',
    positions: [
      buildItem({
        text: 'Payment on account',
        qty: '1',
        unit: '',
        unitPrice: '1000',
      }),
    ],
  });
  await createPayment(api, deposit);
};

export default async function seedDocumentFlows(api, records) {
  const { contacts, products } = records;
  await seedAtticJob(api, records);
  await createSignedDocument(api, {
    type: 'repairOrder',
    contact: contacts.birchCourt,
    daysAgo: 3,
    subject: 'Water damage, flat 4',
    fault: 'Brown stain and loose plaster on the bathroom ceiling.',
    workDone: 'Removed the loose plaster, filled, sealed and painted twice.',
    positions: [
      buildProductItem(products.painter, '3.5'),
      buildProductItem(products.plaster, '5'),
    ],
  });
}
