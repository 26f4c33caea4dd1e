import { createJsonDatabase } from '../../services/storage/jsonDatabase';
import { createFakeDevice } from '../utils/fakeDevice';

const LONG_TEXT = '🏠'.repeat(700_000);

let rows;
let database;
beforeEach(async () => {
  const { storage } = createFakeDevice();
  database = createJsonDatabase(storage.openDatabase('test'));
  rows = storage.databases.get('test');
  await database.writeValues({ text: LONG_TEXT });
});

it('reads a long value back under one key', async () => {
  expect(await database.listKeys()).toEqual(['text']);
  expect(await database.readValues(['text', 'missing'])).toEqual([
    LONG_TEXT,
    undefined,
  ]);
});

it('keeps each row well under 2 MB', () => {
  const byteCounts = [...rows.values()].map(row => Buffer.byteLength(row));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_200_000);
});

it('does not split a surrogate pair', () => {
  expect([...rows.values()].every(row => row.isWellFormed())).toBe(true);
});

it('frees the parts when the value shrinks', async () => {
  await database.writeValues({ text: 'short' });

  expect([...rows.values()].join('')).toBe('"short"');
});

it('removes the parts with the value', async () => {
  await database.removeValues(['text']);

  expect(rows.size).toBe(0);
});
