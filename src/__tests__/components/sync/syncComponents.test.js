import { act, screen } from '@testing-library/react-native';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../../components/sync/RejectionNotice';
import {
  selectRecord,
  selectSyncState,
} from '../../../features/records/recordsSelectors';
import { saveRecord } from '../../../features/records/recordsThunks';
import { synchronize } from '../../../features/sync/syncThunks';
import {
  CONTACT,
  DRAFT,
  failWrite,
  rejectAsInvalid,
} from '../../features/sync/syncHelpers';
import { renderWithApp } from '../../utils';
import { pressButton } from '../../utils/interactions';

const renderWithEdit = async element => {
  const app = await renderWithApp(element, {
    records: { contact: [CONTACT], document: [DRAFT] },
  });
  await act(() =>
    app.store.dispatch(
      saveRecord({
        entityType: 'contact',
        id: CONTACT.id,
        changes: { phone: '222' },
      }),
    ),
  );
  return app;
};

const renderWithRejection = async element => {
  const app = await renderWithEdit(element);
  app.server.on(`put /contacts/${CONTACT.id}`, rejectAsInvalid);
  await act(() => app.store.dispatch(synchronize()));
  return app;
};

const getPhone = store =>
  selectRecord(store.getState(), 'contact', CONTACT.id).phone;

describe('OfflineBanner', () => {
  it('counts the pending changes while offline', async () => {
    const { device } = await renderWithEdit(<OfflineBanner />);

    act(() => device.connectivity.setOnline(false));

    expect(
      screen.getByText('Offline. 1 change is saved on this phone.'),
    ).toBeOnTheScreen();
  });

  it('shows a storage failure of a background sync', async () => {
    const { device, store } = await renderWithEdit(<OfflineBanner />);
    device.storage.beforeWrite = failWrite;

    await act(() => store.dispatch(synchronize()));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /couldn’t save on this phone/,
    );
  });
});

describe('RejectionNotice', () => {
  const notice = <RejectionNotice recordId={CONTACT.id} />;

  it("shows the server's reason", async () => {
    await renderWithRejection(notice);

    expect(screen.getByText('Check the name. Too long.')).toBeOnTheScreen();
  });

  it('shows the rejection that a record waits for', async () => {
    const { store } = await renderWithRejection(
      <RejectionNotice recordId={DRAFT.id} />,
    );

    await act(() =>
      store.dispatch(
        saveRecord({
          entityType: 'document',
          id: DRAFT.id,
          changes: { contactId: CONTACT.id },
        }),
      ),
    );

    expect(
      screen.getByText('Not synced: Contact · Anna Berg'),
    ).toBeOnTheScreen();
  });

  it('queues the change again', async () => {
    const { store } = await renderWithRejection(notice);

    await pressButton('Try again');

    expect(selectSyncState(store.getState(), CONTACT.id)).toBe('pending');
  });

  it('discards the change after a confirmation', async () => {
    const { store } = await renderWithRejection(notice);

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(getPhone(store)).toBe('111');
  });
});
