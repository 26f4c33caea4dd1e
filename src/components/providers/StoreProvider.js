import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { restoreSession } from '../../features/auth/authThunks';
import { createAppStore } from '../../store';
import { SyncProvider } from './SyncProvider';

export const StoreProvider = ({ device, config, children }) => {
  const [store] = useState(() => createAppStore({ device, config }));

  useEffect(() => {
    store.dispatch(restoreSession());
  }, [store]);

  return (
    <Provider store={store}>
      <SyncProvider>{children}</SyncProvider>
    </Provider>
  );
};
