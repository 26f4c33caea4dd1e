import { createDemoProduct } from '../demoProducts.js';

export default async function seedArchivedProduct(api) {
  const product = await createDemoProduct(api, {
    number: 'M-090',
    name: 'Solvent-based gloss, white',
    buyPrice: '11',
    sellPrice: '17.5',
    sellUnit: 'l',
  });
  await api.post(`/products/${product.id}/archive`);
}
