import { useSelector } from 'react-redux';
import { useCompany } from '../company/companyHooks';
import { useIsOnline } from '../sync/syncHooks';
import { selectSyncSummary } from '../sync/syncSelectors';
import {
  useGetTemplatePreviewQuery,
  useGetTemplateTypesQuery,
} from './templatesApi';

/** Loads the built-in template and the fields of every type, and stores them for offline use. */
export const useTypeDescriptions = () => {
  const { locale } = useCompany();
  const { data, error, isFetching, refetch } = useGetTemplateTypesQuery(locale);
  return {
    typeDescriptions: data?.result.items,
    error: isFetching ? undefined : error,
    refetch,
  };
};

/** Lays out `design` with a document, or with sample data. The last preview stays until the next arrives. */
export const useTemplatePreview = (target, design, documentId) => {
  const isOnline = useIsOnline();
  // A new image prints only after its upload has left the outbox.
  const isOutboxEmpty = useSelector(
    state => selectSyncSummary(state).pendingCount === 0,
  );
  const { data, error, isFetching, refetch } = useGetTemplatePreviewQuery(
    { target, design, documentId, isOnline, isOutboxEmpty },
    { refetchOnMountOrArgChange: true },
  );

  return {
    preview: data?.result,
    error: isFetching ? undefined : error,
    isOutdated: Boolean(data?.isStale),
    isFetching,
    refetch,
  };
};
