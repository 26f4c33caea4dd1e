import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToken } from '../../features/auth/authSelectors';
import { watchPendingRevocations } from '../../features/auth/revocationThunks';
import {
  startAutomaticSync,
  watchConnectivity,
} from '../../features/sync/automaticSync';
import { selectIsConnected } from '../../features/sync/syncSelectors';

/** Keeps the store synchronized while there is a session and connectivity. */
export const SyncProvider = ({ children }) => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isConnected = useSelector(selectIsConnected);

  useEffect(() => dispatch(watchPendingRevocations()), [dispatch, token]);

  useEffect(
    () => (token ? dispatch(watchConnectivity()) : undefined),
    [dispatch, token],
  );

  useEffect(() => {
    if (!token || !isConnected) {
      return undefined;
    }
    let stopSync = dispatch(startAutomaticSync());
    // The system can drop the socket of a suspended app without a close event.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        stopSync();
        stopSync = dispatch(startAutomaticSync());
      }
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [dispatch, token, isConnected]);

  return children;
};
