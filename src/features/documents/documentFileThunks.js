import { selectFileNameTerm } from '../company/fileNames';
import { shareExport } from '../exchange/exchangeThunks';
import { shareServerFile } from '../media/mediaThunks';
import { synchronize } from '../sync/syncThunks';
import { DOCUMENT_TYPES, getDocumentTitle } from './documentTypes';

const FILE_NAME_RESERVED_PATTERN = /[\\/:*?"<>|#%\s]+/g;

const selectFileTitle = (state, { document, prefix, suffix }) =>
  [
    prefix && selectFileNameTerm(state, prefix),
    selectFileNameTerm(state, DOCUMENT_TYPES[document.type].label),
    document.number,
    suffix && selectFileNameTerm(state, suffix),
  ]
    .filter(Boolean)
    .join(' ');

const sharePdf = (titleParts, options) => (dispatch, getState) => {
  const title = selectFileTitle(getState(), titleParts);
  return dispatch(
    shareServerFile({
      name: `${title.replace(FILE_NAME_RESERVED_PATTERN, '-')}.pdf`,
      mimeType: 'application/pdf',
      ...options,
    }),
  );
};

/** Shares the original, or the signed copy if `signatureId` is given. */
export const shareDocumentPdf = (document, signatureId) =>
  sharePdf(
    { document, suffix: signatureId && 'signed' },
    {
      path: signatureId
        ? `/documents/${document.id}/signatures/${signatureId}/pdf`
        : `/documents/${document.id}/pdf`,
      isImmutable: Boolean(document.finalizedAt),
    },
  );

export const shareDocumentJson = document =>
  shareExport('documents', {
    queryString: `?documentId=${document.id}`,
    title: getDocumentTitle(document),
  });

export const shareEInvoice = document => (dispatch, getState) =>
  dispatch(
    shareServerFile({
      path: `/documents/${document.id}/e-invoice`,
      name: `${selectFileTitle(getState(), { document })}.xml`,
      mimeType: 'application/xml',
      isImmutable: true,
    }),
  );

/** Synchronizes first, since the server prints its stored version of a draft. */
export const shareBillOfQuantities =
  (document, { hasPrices }) =>
  async dispatch => {
    await dispatch(synchronize());
    await dispatch(
      sharePdf(
        { prefix: 'Bill of quantities', document },
        {
          path: `/documents/${document.id}/bill-of-quantities?hasPrices=${hasPrices}`,
        },
      ),
    );
  };

/** @param {import('../../services/api/schema').MaterialRow[]} rows */
export const shareBillOfMaterials = (document, rows) =>
  sharePdf(
    { prefix: 'Bill of materials', document },
    { path: `/documents/${document.id}/bill-of-materials`, data: { rows } },
  );
