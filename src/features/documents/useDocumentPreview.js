import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSyncState } from '../records/recordsHooks';
import { synchronize } from '../sync/syncThunks';
import { useGetDocumentPreviewQuery } from './documentsApi';

/** Loads the pages of a document or its signed copy. A draft is synchronized first, since the server renders its stored version. */
export const useDocumentPreview = (
  { id: documentId, version, finalizedAt },
  signatureId,
) => {
  const dispatch = useDispatch();
  const syncState = useSyncState(documentId);
  const isFinal = Boolean(finalizedAt);
  const [hasSynchronized, setHasSynchronized] = useState(false);

  useEffect(() => {
    dispatch(synchronize()).then(() => setHasSynchronized(true));
  }, [dispatch]);

  const { data, error, isFetching, refetch } = useGetDocumentPreviewQuery(
    { documentId, signatureId, version, isFinal },
    { skip: !isFinal && !hasSynchronized, refetchOnMountOrArgChange: !isFinal },
  );

  return {
    preview: data?.result,
    error: isFetching ? undefined : error,
    isOutdated:
      Boolean(data) && !isFinal && (data.isStale || syncState !== 'synced'),
    refetch,
  };
};
