import { selectRecords } from '../../../features/records/recordsSelectors';
import { recordsConfirmed } from '../../../features/records/recordsSlice';
import { loadCollection } from '../../../features/records/recordsThunks';
import { createTestStore, startStore } from '../../utils/testStore';

// Both IDs belong to one bucket.
const NOTES = [
  { id: 'a-01', text: 'First' },
  { id: 'b-01', text: 'Second' },
];

it.each([
  ['an edit', { id: 'a-01', text: 'Edited' }, ['Edited', 'Second']],
  ['a deletion', null, ['Second']],
])(
  'keeps %s that is pulled while the collection loads',
  async (_change, record, expected) => {
    const store = await startStore(
      await createTestStore({ records: { note: NOTES } }),
    );

    const loading = store.dispatch(loadCollection('note'));
    store.dispatch(
      recordsConfirmed({
        entityType: 'note',
        entries: [{ id: 'a-01', record }],
      }),
    );
    await loading;

    expect(
      selectRecords(store.getState(), 'note').map(({ text }) => text),
    ).toEqual(expected);
  },
);
