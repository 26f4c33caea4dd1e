import { getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { selectCompany } from '../company/companySelectors';
import { shareServerFile } from '../media/mediaThunks';
import { revertPositions } from '../positions/positionTree';
import { selectRecord } from '../records/recordsSelectors';
import {
  enqueueCommand,
  loadDocumentPositions,
  saveRecord,
} from '../records/recordsThunks';
import { buildConversion, buildCopy } from './conversion';
import {
  buildDocument,
  calculateSummaryFields,
  getContactDefaults,
} from './documentBuilders';
import { getDocumentTitle } from './documentTypes';

const FILE_NAME_RESERVED_PATTERN = /[\\/:*?"<>|#%\s]+/g;

const loadDocument = documentId => async (dispatch, getState) => {
  const positions = await dispatch(loadDocumentPositions(documentId));
  return { ...selectRecord(getState(), 'document', documentId), positions };
};

/** Stores a new draft and resolves to its ID. */
export const insertDraft = draft => async (dispatch, getState) => {
  const id = createId();
  const summary = calculateSummaryFields(draft, selectCompany(getState()));
  await dispatch(
    saveRecord({
      entityType: 'document',
      id,
      changes: { ...draft, ...summary },
    }),
  );
  return id;
};

export const createDraft =
  ({ type, contact }) =>
  (dispatch, getState) =>
    dispatch(
      insertDraft(
        buildDocument({
          type,
          date: getToday(),
          ...getContactDefaults(contact, selectCompany(getState())),
        }),
      ),
    );

/** Resolves to the edit: the values of the changed fields `before` and `after`. */
export const updateDraft =
  ({ documentId, changes }) =>
  async (dispatch, getState) => {
    const draft = await dispatch(loadDocument(documentId));
    const summary = calculateSummaryFields(
      { ...draft, ...changes },
      selectCompany(getState()),
    );
    await dispatch(
      saveRecord({
        entityType: 'document',
        id: documentId,
        changes: { ...changes, ...summary },
      }),
    );
    const before = Object.fromEntries(
      Object.keys(changes).map(field => [field, draft[field]]),
    );
    return { before, after: changes };
  };

export const revertDraftEdit =
  ({ documentId, edit: { before, after } }) =>
  async dispatch => {
    const changes = { ...before };
    if (before.positions) {
      const positions = await dispatch(loadDocumentPositions(documentId));
      changes.positions = revertPositions(positions, {
        before: before.positions,
        after: after.positions,
      });
    }
    await dispatch(updateDraft({ documentId, changes }));
  };

/** Resolves to the ID of the new draft. */
export const copyDocument = documentId => async dispatch => {
  const source = await dispatch(loadDocument(documentId));
  return dispatch(insertDraft(buildCopy(source, { date: getToday() })));
};

/** Resolves to the ID of the new draft. */
export const convertDocument =
  ({ documentId, type, acceptedItemIds }) =>
  async dispatch => {
    const source = await dispatch(loadDocument(documentId));
    return dispatch(
      insertDraft(
        buildConversion(source, { type, acceptedItemIds, date: getToday() }),
      ),
    );
  };

export const finalizeDocument = documentId =>
  enqueueCommand({ name: 'finalizeDocument', recordId: documentId });

export const archiveDocument = documentId =>
  enqueueCommand({
    name: 'archiveDocument',
    recordId: documentId,
    payload: { archivedAt: new Date().toISOString() },
  });

export const restoreDocument = documentId =>
  enqueueCommand({ name: 'restoreDocument', recordId: documentId });

export const shareDocumentPdf = document =>
  shareServerFile({
    path: `/documents/${document.id}/pdf`,
    name: `${getDocumentTitle(document).replace(FILE_NAME_RESERVED_PATTERN, '-')}.pdf`,
    mimeType: 'application/pdf',
    isImmutable: Boolean(document.finalizedAt),
  });
