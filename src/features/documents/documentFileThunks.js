import { shareExport } from '../exchange/exchangeThunks';
import { shareServerFile } from '../media/mediaThunks';
import { synchronize } from '../sync/syncThunks';
import { getDocumentTitle } from './documentTypes';

const FILE_NAME_RESERVED_PATTERN = /[\\/:*?"<>|#%\s]+/g;

const sharePdf = ({ title, ...options }) =>
  shareServerFile({
    name: `${title.replace(FILE_NAME_RESERVED_PATTERN, '-')}.pdf`,
    mimeType: 'application/pdf',
    ...options,
  });

/** Shares the original, or the signed copy if `signatureId` is given. */
export const shareDocumentPdf = (document, signatureId) =>
  sharePdf({
    path: signatureId
      ? `/documents/${document.id}/signatures/${signatureId}/pdf`
      : `/documents/${document.id}/pdf`,
    title: `${getDocumentTitle(document)}${signatureId ? ' signed' : ''}`,
    isImmutable: Boolean(document.finalizedAt),
  });

export const shareDocumentJson = document =>
  shareExport('documents', {
    queryString: `?documentId=${document.id}`,
    title: getDocumentTitle(document),
  });

export const shareEInvoice = document =>
  shareServerFile({
    path: `/documents/${document.id}/e-invoice`,
    name: `${getDocumentTitle(document)}.xml`,
    mimeType: 'application/xml',
    isImmutable: true,
  });

/** Synchronizes first, since the server prints its stored version of a draft. */
export const shareBillOfQuantities =
  (document, { hasPrices }) =>
  async dispatch => {
    await dispatch(synchronize());
    await dispatch(
      sharePdf({
        path: `/documents/${document.id}/bill-of-quantities?hasPrices=${hasPrices}`,
        title: `Bill of quantities ${getDocumentTitle(document)}`,
      }),
    );
  };

/** @param {import('../../services/api/schema').MaterialRow[]} rows */
export const shareBillOfMaterials = (document, rows) =>
  sharePdf({
    path: `/documents/${document.id}/bill-of-materials`,
    title: `Bill of materials ${getDocumentTitle(document)}`,
    data: { rows },
  });
