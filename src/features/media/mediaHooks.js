import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../sync/syncHooks';
import { loadMediaUri } from './mediaThunks';

/**
 * Returns the local URI of a media URL: undefined while it loads, null if it is
 * unavailable. A failed download is repeated when connectivity returns.
 */
export const useMediaUri = (url, { size = 'full' } = {}) => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (url) {
      dispatch(loadMediaUri(url, size))
        .catch(() => null)
        .then(uri => isCurrent && setResult({ url, uri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, url, size, isOnline]);

  if (!url) {
    return null;
  }
  return result?.url === url ? result.uri : undefined;
};
