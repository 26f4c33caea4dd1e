import fc from 'fast-check';
import { recordsConfirmed } from '../../../features/records/recordsSlice';
import { createSortedCollection } from '../../../features/records/sortedCollection';
import { getNameSortKey } from '../../../utils/sorting';
import { createTestStore } from '../../utils/testStore';

// Two IDs in each of three buckets.
const IDS = ['a-01', 'b-01', 'c-02', 'd-02', 'e-03', 'f-03'];
const SITES = IDS.map(id => ({ id, name: id }));

const createStore = async sites =>
  (await createTestStore({ records: { site: sites } })).store;

const confirmSite = (store, { id, name }) =>
  store.dispatch(
    recordsConfirmed({
      entityType: 'site',
      entries: [{ id, record: name && { id, name } }],
    }),
  );

it('sorts every version of a collection, in whichever order they are selected', async () => {
  const { selectRecords } = createSortedCollection('site', {});
  const edits = fc.array(
    fc.record({
      id: fc.constantFrom(...IDS),
      name: fc.constantFrom('x', 'y', 'z', null),
      selectionOrder: fc.nat(),
    }),
  );

  await fc.assert(
    fc.asyncProperty(edits, async editList => {
      const store = await createStore([]);
      const namesById = {};
      const versions = editList.map(({ id, name, selectionOrder }) => {
        confirmSite(store, { id, name });
        namesById[id] = name;
        const expected = ['x', 'y', 'z'].flatMap(siteName =>
          IDS.filter(siteId => namesById[siteId] === siteName).map(siteId => ({
            id: siteId,
            name: siteName,
          })),
        );
        return { state: store.getState(), expected, selectionOrder };
      });
      versions.sort(
        (left, right) => left.selectionOrder - right.selectionOrder,
      );

      expect(versions.map(({ state }) => selectRecords(state))).toEqual(
        versions.map(({ expected }) => expected),
      );
    }),
    { numRuns: 30 },
  );
});

it('sorts only the record that changed since the preparation', async () => {
  const getSortKey = jest.fn(getNameSortKey);
  const collection = createSortedCollection('site', { getSortKey });
  const store = await createStore(SITES);
  await store.dispatch(collection.prepareRecords());
  confirmSite(store, { id: 'a-01', name: 'Renamed' });
  getSortKey.mockClear();

  collection.selectRecords(store.getState());

  expect(getSortKey.mock.calls.map(([{ name }]) => name)).toEqual([
    'a-01',
    'Renamed',
  ]);
});

it('keeps the records of two stores apart', async () => {
  const { selectRecords } = createSortedCollection('site', {});
  const stores = [await createStore([SITES[0]]), await createStore([SITES[1]])];

  expect(stores.map(store => selectRecords(store.getState()))).toMatchObject([
    [SITES[0]],
    [SITES[1]],
  ]);
});
