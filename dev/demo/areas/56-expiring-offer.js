import { buildProductItem, issueDemoDocument } from '../demoBuilders.js';

export default async function seedExpiringOffer(api, { contacts, products }) {
  await issueDemoDocument(api, {
    type: 'offer',
    daysAgo: 27,
    contact: contacts.birchCourt,
    subject: 'Cellar doors',
    positions: [buildProductItem(products.doors, '12')],
  });
}
