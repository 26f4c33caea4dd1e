import fc from 'fast-check';
import { createNameIndex, INDEX_BATCH_SIZE } from '../../utils/nameIndex';
import { createSearchFilter } from '../../utils/search';
import { sortByName } from '../../utils/sorting';

const createIndex = () =>
  createNameIndex(createSearchFilter(({ name }) => [name]));

const buildRecords = count =>
  Array.from({ length: count }, (_value, index) => ({
    name: `Item ${(index * 7919) % count}`,
  }));

it('sorts each version of a collection as a full sort does', () => {
  const records = buildRecords(12);
  const versions = fc.array(
    fc.oneof(fc.subarray(records), fc.shuffledSubarray(records)),
  );

  fc.assert(
    fc.property(versions, collections => {
      const { sortRecords } = createIndex();
      expect(collections.map(sortRecords)).toEqual(collections.map(sortByName));
    }),
  );
});

it('indexes the search texts in batches', async () => {
  const indexItems = jest.fn();

  await createNameIndex({ indexItems }).prepareRecords(
    buildRecords(2 * INDEX_BATCH_SIZE + 1),
  );

  expect(indexItems.mock.calls.map(([batch]) => batch.length)).toEqual([
    INDEX_BATCH_SIZE,
    INDEX_BATCH_SIZE,
  ]);
});

it('sorts a prepared collection', async () => {
  const index = createIndex();
  const records = buildRecords(2 * INDEX_BATCH_SIZE + 1);

  await index.prepareRecords(records);

  expect(index.sortRecords(records)).toEqual(sortByName(records));
});

it('keeps an edit that is made during the preparation', async () => {
  const index = createIndex();
  const records = buildRecords(2 * INDEX_BATCH_SIZE + 1);
  const editedRecords = [{ name: 'Renamed' }, ...records.slice(1)];

  await Promise.all([records, editedRecords].map(index.prepareRecords));

  expect(index.sortRecords(editedRecords)).toEqual(sortByName(editedRecords));
});
