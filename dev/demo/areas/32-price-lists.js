import { createRecord } from '../../api/builders.js';

export default async function seedPriceLists(api, { contacts, products }) {
  const createPriceList = (name, listedContacts, priceByKey) =>
    createRecord(api, 'price-lists', {
      name,
      contactIds: listedContacts.map(contact => contact.id),
      entries: Object.entries(priceByKey).map(([key, price]) => ({
        productId: products[key].id,
        price,
      })),
    });

  await createPriceList(
    'Property managers',
    [contacts.millLane, contacts.birchCourt],
    {
      wallPaint: '7.9',
      doors: '115',
      wallpaperRemoval: '5.9',
      painter: '51',
    },
  );
  await createPriceList('Schools', [contacts.oakwoodSchool], {
    walls: '13.8',
    ceilings: '16.5',
  });
}
