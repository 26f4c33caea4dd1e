import { setUpCompany } from '../../api/builders.js';
import { DEMO_EMAIL } from '../demoAccount.js';
import { uploadDemoImage } from '../demoBuilders.js';

const NEXT_NUMBERS = { offer: 82, order: 48, invoice: 139 };

export default async function seedCompany(api) {
  const company = await setUpCompany(api, {
    name: 'Northfield Painting',
    tagline: 'Painting and plastering',
    ownerName: 'Anna Keller',
    email: DEMO_EMAIL,
    phone: '+49 30 23125 100',
    website: 'northfield.example',
    address: {
      street: 'Yard Road 3',
      zip: '12345',
      city: 'Northfield',
      country: 'DE',
    },
    bankName: 'Northfield Savings Bank',
    bic: 'COBADEFFXXX',
    logoUrl: await uploadDemoImage(api, 'logo.png'),
  });

  const { items: ranges } = await api.get('/number-ranges');
  for (const [documentType, nextValue] of Object.entries(NEXT_NUMBERS)) {
    const range = ranges.find(item => item.documentType === documentType);
    await api.put(`/number-ranges/${range.id}`, { ...range, nextValue });
  }
  return { company };
}
