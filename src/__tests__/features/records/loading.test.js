import { signOut, verifySignInCode } from '../../../features/auth/authThunks';
import {
  selectActiveContacts,
  sortedContacts,
} from '../../../features/contacts/contactsSelectors';
import { MIN_PRESORTED_COUNT } from '../../../features/records/confirmedRecordThunks';
import {
  selectIsCollectionLoaded,
  selectRecords,
} from '../../../features/records/recordsSelectors';
import { recordsConfirmed } from '../../../features/records/recordsSlice';
import {
  loadCollection,
  saveRecord,
} from '../../../features/records/recordsThunks';
import { createTestStore, startStore, TEST_EMAIL } from '../../utils/testStore';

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

describe('while a large collection is sorted in time slices', () => {
  const CONTACTS = Array.from({ length: MIN_PRESORTED_COUNT }, (_, index) => ({
    id: `contact-${index}`,
    name: `Customer ${index}`,
    addresses: [],
    persons: [],
    attributes: {},
  }));

  const signIn = verifySignInCode({ email: TEST_EMAIL, code: '123456' });

  /** Dispatches `thunk` between reading and sorting the contacts, and resolves to the store. */
  const interruptLoading = async thunk => {
    const store = await startStore(
      await createTestStore({ records: { contact: CONTACTS } }),
    );
    const prepareContacts = sortedContacts.prepareRecords();
    jest
      .spyOn(sortedContacts, 'prepareRecords')
      .mockReturnValueOnce(async dispatch => {
        await dispatch(thunk);
        await dispatch(prepareContacts);
      });
    await store.dispatch(loadCollection('contact'));
    return store;
  };

  it('keeps an edit', async () => {
    const store = await interruptLoading(
      saveRecord({
        entityType: 'contact',
        id: 'contact-7',
        changes: { name: 'Adler' },
      }),
    );

    expect(selectActiveContacts(store.getState())[0].id).toBe('contact-7');
  });

  it('lists nothing after a sign-out', async () => {
    const store = await interruptLoading(signOut());

    expect(selectActiveContacts(store.getState())).toEqual([]);
  });

  it('does not mark it as loaded in a new session of the same account', async () => {
    const store = await interruptLoading(signIn);

    expect(selectIsCollectionLoaded(store.getState(), 'contact')).toBe(false);
  });

  it('starts a separate load for a new session', async () => {
    const store = await interruptLoading(async dispatch => {
      await dispatch(signIn);
      await dispatch(loadCollection('contact'));
    });

    expect(selectActiveContacts(store.getState())).toHaveLength(
      CONTACTS.length,
    );
  });
});
