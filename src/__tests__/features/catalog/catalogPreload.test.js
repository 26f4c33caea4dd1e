import { prefetchProductImages } from '../../../features/catalog/catalogPreload';
import { buildProduct } from '../../../features/catalog/productRules';
import { createTestStore, TEST_CONFIG } from '../../utils/testStore';

const products = [buildProduct({ imageUrls: ['/media/a', '/media/b'] })];
const EXPECTED_URLS = [
  '/media/a?size=thumbnail',
  '/media/a?size=full',
  '/media/b?size=full',
];

const prefetchImages = (store, { signal } = new AbortController()) =>
  store.dispatch(prefetchProductImages(products, signal));

const listRequestedUrls = device =>
  device.files.downloadFile.mock.calls.map(([{ url }]) =>
    url.replace(TEST_CONFIG.apiUrl, ''),
  );

it('downloads each image once', async () => {
  const { store, device } = await createTestStore();

  await prefetchImages(store);
  await prefetchImages(store);

  expect(listRequestedUrls(device)).toEqual(EXPECTED_URLS);
});

it('continues after a failed download', async () => {
  const { store, device } = await createTestStore();
  device.files.downloadFile.mockRejectedValueOnce(new Error('status 404'));

  await prefetchImages(store);

  expect(listRequestedUrls(device)).toEqual(EXPECTED_URLS);
});

it('starts no download after it is aborted', async () => {
  const { store, device } = await createTestStore();
  const controller = new AbortController();

  const prefetch = prefetchImages(store, controller);
  controller.abort();
  await prefetch;

  expect(listRequestedUrls(device)).toEqual([EXPECTED_URLS[0]]);
});
