import { weakMapMemoize } from '@reduxjs/toolkit';
import { Provider } from 'react-redux';
import { restoreSession } from '../../features/auth/authThunks';
import { createAppStore } from '../../store';
import { SyncProvider } from './SyncProvider';

// Android remounts the app in the same runtime when it recreates the activity. A second
// store would write to the same database as the requests that the first still has in flight.
const getAppStore = weakMapMemoize((device, config) => {
  const store = createAppStore({ device, config });
  store.dispatch(restoreSession());
  return store;
});

export const StoreProvider = ({ device, config, children }) => (
  <Provider store={getAppStore(device, config)}>
    <SyncProvider>{children}</SyncProvider>
  </Provider>
);
