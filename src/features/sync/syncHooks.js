import { useSelector } from 'react-redux';
import {
  selectInitialSyncProgress,
  selectIsOnline,
  selectSyncSummary,
} from './syncSelectors';

export const useIsOnline = () => useSelector(selectIsOnline);

export const useSyncSummary = () => useSelector(selectSyncSummary);

export const useInitialSyncProgress = () =>
  useSelector(selectInitialSyncProgress);
