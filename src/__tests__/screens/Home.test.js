import { act, screen } from '@testing-library/react-native';
import {
  feedAdvanced,
  INITIAL_FEED,
  syncStarted,
} from '../../features/sync/syncSlice';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

describe('before the first page of the first sync', () => {
  const renderHome = async () => {
    const { store } = await renderNavigation();
    await act(async () => {
      store.dispatch(feedAdvanced(INITIAL_FEED));
      store.dispatch(syncStarted());
    });
  };

  it('shows a count as loading instead of zero', async () => {
    await renderHome();

    expect(
      screen.getByRole('button', { name: 'Overdue: loading' }),
    ).toBeOnTheScreen();
  });

  it('shows the sync status as downloading', async () => {
    await renderHome();

    expect(
      screen.getByRole('button', { name: 'Sync: Downloading your data' }),
    ).toBeOnTheScreen();
  });
});
