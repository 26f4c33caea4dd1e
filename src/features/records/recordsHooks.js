import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectToken } from '../auth/authSelectors';
import { storageFailed } from '../sync/syncSlice';
import { loadCollection, loadDocumentPositions } from './confirmedRecordThunks';
import {
  selectDocumentPositions,
  selectIsCollectionLoading,
  selectRecord,
  selectRecords,
  selectSyncState,
} from './recordsSelectors';

/** Dispatches `load(key)` on mount and for each new session. */
const useLoad = (load, key) => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  useEffect(() => {
    if (token && key) {
      dispatch(load(key)).catch(error => dispatch(storageFailed(error)));
    }
  }, [dispatch, load, key, token]);
};

export const useRecord = (entityType, id) => {
  useLoad(loadCollection, id ? entityType : null);
  return useSelector(state => selectRecord(state, entityType, id));
};

/** A covered screen keeps the list that it had, so it derives nothing from edits made elsewhere. */
export const useRecords = entityType => {
  useLoad(loadCollection, entityType);
  return useFocusedSelector(state => selectRecords(state, entityType));
};

export const useIsCollectionLoading = entityType => {
  useLoad(loadCollection, entityType);
  return useSelector(state => selectIsCollectionLoading(state, entityType));
};

export const useDocumentPositions = id => {
  useLoad(loadDocumentPositions, id);
  return useSelector(state => selectDocumentPositions(state, id));
};

/** @returns {'synced' | 'pending' | 'rejected'} */
export const useSyncState = id =>
  useSelector(state => selectSyncState(state, id));
