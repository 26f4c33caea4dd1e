import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { encodeMapping } from './columnMapping';
import { uploadImportFile } from './exchangeThunks';

/** Returns the request that imports with `settings`. Without `columns` the server suggests the mapping. */
export const buildCsvRequest = (settings, dryRun) => ({
  url: `/imports/${settings.target}`,
  file: settings.file,
  fields: {
    dryRun,
    hasHeader: settings.hasHeader,
    updateExisting: settings.updateExisting,
    ...(settings.columns && { mapping: encodeMapping(settings.columns) }),
  },
});

/** Starts a dry run whenever `settings` changes. `preview` is the last one that succeeded. */
export const useCsvPreview = settings => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const storeResult = changes => {
      if (!signal.aborted) {
        setResult(({ preview }) => ({ preview, settings, ...changes }));
      }
    };
    dispatch(
      uploadImportFile({ ...buildCsvRequest(settings, true), signal }),
    ).then(
      preview => storeResult({ preview }),
      error => storeResult({ error }),
    );
    return () => controller.abort();
  }, [dispatch, settings]);

  const isLoading = result.settings !== settings;
  return {
    preview: result.preview,
    error: isLoading ? undefined : result.error,
    isLoading,
  };
};
