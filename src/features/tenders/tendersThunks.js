import { AppError } from '../../services/api/errors';
import { getDocumentTitle } from '../documents/documentTypes';
import { shareServerFile } from '../media/mediaThunks';
import { loadConfirmedRecord } from '../records/confirmedRecordThunks';
import { synchronize } from '../sync/syncThunks';

/** Pulls the draft that an import created on the server. Rejects if it did not arrive. */
export const fetchImportedOffer = documentId => async dispatch => {
  await dispatch(synchronize());
  if (!(await dispatch(loadConfirmedRecord('document', documentId)))) {
    throw new AppError({
      code: 'not_synchronized',
      message:
        'The offer hasn’t reached this phone yet. Try again with signal.',
    });
  }
};

export const shareBid = offer =>
  shareServerFile({
    path: `/documents/${offer.id}/gaeb`,
    name: `${getDocumentTitle(offer)}.x84`,
    // With an XML type, a receiving app may append ".xml" to the name.
    mimeType: 'application/octet-stream',
  });
