import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

const SLOW_THRESHOLD_MS = 4000;

/** Tracks one sign-in thunk at a time. `sendRequest(thunk)` resolves to its error, or to null on success. */
export const useSignInRequest = () => {
  const dispatch = useDispatch();
  const [request, setRequest] = useState({ isPending: false });

  useEffect(() => {
    if (!request.isPending) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setRequest({ isPending: true, isSlow: true }),
      SLOW_THRESHOLD_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [request.isPending]);

  const sendRequest = useCallback(
    async thunk => {
      setRequest({ isPending: true });
      try {
        await dispatch(thunk);
        setRequest({ isPending: false });
        return null;
      } catch (error) {
        setRequest({ isPending: false, error });
        return error;
      }
    },
    [dispatch],
  );

  const canRetry = Boolean(
    request.error?.isNetworkError || request.error?.status >= 500,
  );
  return { ...request, canRetry, sendRequest };
};
