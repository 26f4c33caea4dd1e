import { AppError } from '../../services/api/errors';
import { getToday } from '../../utils/dates';
import { shareServerFile } from '../media/mediaThunks';
import { synchronize } from '../sync/syncThunks';
import { syncRequested } from '../sync/syncSlice';

const UPLOAD_TIMEOUT_MS = 600_000;
const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

const EXPORT_FORMATS = {
  contacts: { extension: 'csv', mimeType: 'text/csv' },
  products: { extension: 'csv', mimeType: 'text/csv' },
  documents: { extension: 'json', mimeType: 'application/json' },
  archive: { extension: 'zip', mimeType: 'application/zip' },
};

/** Posts a picked `file` and the text `fields` as a form. Other options go to axios. */
export const uploadImportFile =
  ({ url, file, fields = {}, headers, ...options }) =>
  async (dispatch, getState, { apiClient, device }) => {
    if (file.size > MAX_IMPORT_BYTES) {
      throw new AppError({
        code: 'too_large',
        status: 413,
        message: 'This file is too large. The limit is 50 MB.',
      });
    }
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) =>
      body.append(name, String(value)),
    );
    body.append('file', await device.files.createUploadPart(file));
    const response = await apiClient.post(url, body, {
      timeout: UPLOAD_TIMEOUT_MS,
      headers: { 'Content-Type': 'multipart/form-data', ...headers },
      ...options,
    });
    return response.data;
  };

/**
 * Sends pending changes first, so that the server recognizes their duplicates.
 * A retry with the same `idempotencyKey` returns the first report.
 */
export const runImport =
  ({ idempotencyKey, ...request }) =>
  async dispatch => {
    await dispatch(synchronize());
    const report = await dispatch(
      uploadImportFile({
        ...request,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    );
    dispatch(syncRequested());
    return report;
  };

/** Shares the export `kind`, a key of EXPORT_FORMATS, after sending pending changes. */
export const shareExport =
  (kind, { queryString = '', title = `corbel-${kind}-${getToday()}` } = {}) =>
  async dispatch => {
    const { extension, mimeType } = EXPORT_FORMATS[kind];
    await dispatch(synchronize());
    await dispatch(
      shareServerFile({
        path: `/exports/${kind}${queryString}`,
        name: `${title}.${extension}`,
        mimeType,
      }),
    );
  };
