import { buildProduct } from '../../../features/catalog/productRules';
import { preloadSearch } from '../../../features/home/searchPreload';
import { selectGlobalSearch } from '../../../features/home/searchSelectors';
import { selectIsCollectionLoaded } from '../../../features/records/recordsSelectors';
import { createId } from '../../../utils/ids';
import { createTestStore, startStore } from '../../utils/testStore';

const restartWithProducts = async names =>
  startStore(
    await createTestStore({
      records: {
        product: names.map(name => buildProduct({ id: createId(), name })),
      },
    }),
  );

it('makes a stored catalog of many segments searchable, in name order', async () => {
  const names = Array.from(
    { length: 1200 },
    (_value, index) => `Tile ${index}`,
  );
  const store = await restartWithProducts(names);

  await store.dispatch(preloadSearch(new AbortController().signal));

  const { product: matches } = selectGlobalSearch(store.getState())('11 tile');
  expect(matches.map(({ name }) => name)).toEqual(
    names.filter(name => name.includes('11')).sort(),
  );
});

it('stops when it is aborted', async () => {
  const store = await restartWithProducts(['Tile']);
  const controller = new AbortController();

  const preload = store.dispatch(preloadSearch(controller.signal));
  controller.abort();
  await preload;

  expect(selectIsCollectionLoaded(store.getState(), 'product')).toBe(false);
});
