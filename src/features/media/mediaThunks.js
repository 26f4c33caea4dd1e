import { buildAuthorization } from '../../services/api/apiClient';
import { toRequestError } from '../../services/api/errors';
import { throwWriteError } from '../../services/storage/storageErrors';
import { runSharedTask } from '../../store/accountThunks';
import { createId } from '../../utils/ids';
import { selectCompanyId, selectToken } from '../auth/authSelectors';
import { buildMutation } from '../outbox/mutations';
import { addMutation } from '../outbox/outboxEditing';
import { lockAndUpdateOutbox } from '../outbox/outboxThunks';
import { syncRequested } from '../sync/syncSlice';
import { buildMediaPath, buildMediaUrl } from './mediaFiles';

const toPathSegment = text => text.replace(/[\\/:*?"<>|#%&=]/g, '-');

const downloadFile =
  (url, path, data) =>
  (dispatch, getState, { config, device }) =>
    dispatch(
      runSharedTask(`download/${path}`, async () => {
        try {
          return await device.files.downloadFile({
            url: config.apiUrl + url,
            headers: {
              Authorization: buildAuthorization(selectToken(getState())),
            },
            path,
            data,
          });
        } catch (error) {
          throw toRequestError(error);
        }
      }),
    );

/** Copies an image to durable storage and queues its upload. Resolves to its media URL. */
export const addImage =
  ({ uri, name, mimeType }) =>
  async (dispatch, getState, { device }) => {
    const mediaId = createId();
    const url = buildMediaUrl(mediaId);
    const path = buildMediaPath(selectCompanyId(getState()), url, 'full');
    await device.files
      .storeFile({ sourceUri: uri, path })
      .catch(throwWriteError);

    const upload = buildMutation('upload', {
      entityType: 'media',
      recordId: mediaId,
      file: { path, name, mimeType },
    });
    await dispatch(lockAndUpdateOutbox(outbox => addMutation(outbox, upload)));
    dispatch(syncRequested());
    return url;
  };

/**
 * Resolves to the local URI of an image, and downloads it if necessary.
 *
 * @param {import('../../services/api/schema').MediaSize} size
 */
export const loadMediaUri =
  (url, size) =>
  async (dispatch, getState, { device }) => {
    const companyId = selectCompanyId(getState());
    const path = buildMediaPath(companyId, url, size);
    return (
      (await device.files.findFile(path)) ??
      (await device.files.findFile(buildMediaPath(companyId, url, 'full'))) ??
      dispatch(downloadFile(`${url}?size=${size}`, path))
    );
  };

/**
 * Shares the file at the API's `path`, posting `data` if given. An immutable
 * one is downloaded once, and then works offline.
 */
export const shareServerFile =
  ({ path, name, mimeType, data, isImmutable = false }) =>
  async (dispatch, getState, { device }) => {
    const localPath = [
      selectCompanyId(getState()),
      isImmutable ? 'files' : 'downloads',
      toPathSegment(path),
      toPathSegment(name),
    ].join('/');
    const cachedUri = isImmutable
      ? await device.files.findFile(localPath)
      : null;
    const uri =
      cachedUri ?? (await dispatch(downloadFile(path, localPath, data)));
    await device.share.shareFile({ uri, name, mimeType });
  };
