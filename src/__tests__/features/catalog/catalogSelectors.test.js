import {
  searchCatalog,
  searchProducts,
  selectActiveProducts,
  selectShowroomProducts,
} from '../../../features/catalog/catalogSelectors';
import { buildProduct } from '../../../features/catalog/productRules';
import {
  deleteRecord,
  enqueueCommand,
  saveRecord,
} from '../../../features/records/recordsThunks';
import { createId } from '../../../utils/ids';
import { createTestStore } from '../../utils/testStore';

const brush = buildProduct({ id: createId(), name: 'brush' });
const paint = buildProduct({
  id: createId(),
  number: 'M-110',
  name: 'Façade paint',
  techData: { Sheen: 'Matt' },
});
const tape = buildProduct({
  id: createId(),
  name: 'Tape',
  imageUrls: [`/media/${createId()}`],
});
const products = [tape, brush, paint];

const createStore = async () =>
  (await createTestStore({ records: { product: products } })).store;
const listNames = (store, selector = selectActiveProducts) =>
  selector(store.getState()).map(product => product.name);

it.each(['m-110', 'PAINT facade', 'matt', 'sheen'])(
  'finds a product by “%s”',
  query => {
    expect(searchProducts(products, query)).toEqual([paint]);
  },
);

it('names another kind that has matches', () => {
  expect(searchCatalog(products, { kind: 'service', query: 'paint' })).toEqual({
    matches: [],
    matchingKind: 'material',
  });
});

it('finds a renamed product by its new name', async () => {
  const store = await createStore();
  const selectMatches = state =>
    searchProducts(selectActiveProducts(state), 'roller');
  expect(listNames(store, selectMatches)).toEqual([]);

  await store.dispatch(
    saveRecord({
      entityType: 'product',
      id: brush.id,
      changes: { name: 'Roller' },
    }),
  );

  expect(listNames(store, selectMatches)).toEqual(['Roller']);
});

it('moves a renamed product to its sorted position', async () => {
  const store = await createStore();
  expect(listNames(store)).toEqual(['brush', 'Façade paint', 'Tape']);

  await store.dispatch(
    saveRecord({
      entityType: 'product',
      id: brush.id,
      changes: { name: 'Roller' },
    }),
  );

  expect(listNames(store)).toEqual(['Façade paint', 'Roller', 'Tape']);
});

it('omits a deleted product', async () => {
  const store = await createStore();

  await store.dispatch(deleteRecord({ entityType: 'product', id: paint.id }));

  expect(listNames(store)).toEqual(['brush', 'Tape']);
});

it('omits a product whose archiving is pending', async () => {
  const store = await createStore();

  await store.dispatch(
    enqueueCommand({
      name: 'archiveProduct',
      recordId: paint.id,
      payload: { archivedAt: '2026-01-05T08:00:00Z' },
    }),
  );

  expect(listNames(store)).toEqual(['brush', 'Tape']);
});

it('starts the showroom with the products that have images', async () => {
  expect(listNames(await createStore(), selectShowroomProducts)).toEqual([
    'Tape',
    'brush',
    'Façade paint',
  ]);
});
