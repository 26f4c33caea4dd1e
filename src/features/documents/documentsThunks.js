import { getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { selectCompany } from '../company/companySelectors';
import { revertPositions } from '../positions/positionTree';
import { archiveRecord, restoreRecord } from '../records/archiveThunks';
import { selectRecord, selectRecords } from '../records/recordsSelectors';
import {
  enqueueCommand,
  loadDocumentPositions,
  saveRecord,
} from '../records/recordsThunks';
import { buildCopy } from './conversion';
import { calculateDeductionFields, hasVariableDeductions } from './deductions';
import {
  buildDocument,
  calculateSummaryFields,
  getContactDefaults,
} from './documentBuilders';
import { selectIsSupplierDelivery } from './documentsSelectors';
import { extractSignedContent } from './signedContent';

/** Resolves to the document with its positions. */
export const loadDocument = documentId => async (dispatch, getState) => {
  const positions = await dispatch(loadDocumentPositions(documentId));
  return { ...selectRecord(getState(), 'document', documentId), positions };
};

const calculateComputedFields = (state, draft) => {
  const summary = calculateSummaryFields(draft, selectCompany(state));
  return {
    ...summary,
    ...calculateDeductionFields(
      { ...draft, ...summary },
      selectRecords(state, 'document'),
    ),
  };
};

/** Stores a new draft and resolves to its ID. */
export const insertDraft = draft => async (dispatch, getState) => {
  const id = createId();
  const summary = calculateComputedFields(getState(), draft);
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
  ({ type, contact, siteId = null }) =>
  (dispatch, getState) =>
    dispatch(
      insertDraft(
        buildDocument({
          type,
          siteId,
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
    const summary = calculateComputedFields(getState(), {
      ...draft,
      ...changes,
    });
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
export const copyDocument = documentId => async (dispatch, getState) => {
  const source = await dispatch(loadDocument(documentId));
  const copy = buildCopy(source, { date: getToday() });
  // Only the link to its purchase order marks these lines as holding purchase prices.
  if (selectIsSupplierDelivery(getState(), source)) {
    copy.sourceDocId = source.sourceDocId;
    copy.orderId = source.orderId;
  }
  return dispatch(insertDraft(copy));
};

/** Where other documents affect the total, the server checks it against the one that the user saw. */
const buildFinalizePayload = ({ type, sourceDocId, grossTotal }) => ({
  expectedGrossTotal: grossTotal,
  ...(type === 'creditNote' &&
    sourceDocId && {
      credit: {
        invoiceId: sourceDocId,
        amount: grossTotal,
        creditedAt: new Date().toISOString(),
      },
    }),
});

export const finalizeDocument = documentId => async (dispatch, getState) => {
  const getDraft = () => selectRecord(getState(), 'document', documentId);
  let payload = {};
  if (hasVariableDeductions(getDraft())) {
    await dispatch(updateDraft({ documentId, changes: {} }));
    payload = buildFinalizePayload(getDraft());
  }
  await dispatch(
    enqueueCommand({ name: 'finalizeDocument', recordId: documentId, payload }),
  );
};

/** @param {'accept' | 'decline' | 'reopen'} action */
export const decideOffer = (documentId, action) =>
  enqueueCommand({
    name: 'decideOffer',
    recordId: documentId,
    payload: { action, decidedAt: new Date().toISOString() },
  });

/** `document` is the one that the signer saw, with its positions. */
export const signDocument = ({ document, signerName, strokes }) =>
  enqueueCommand({
    name: 'signDocument',
    recordId: document.id,
    payload: {
      signature: {
        id: createId(),
        signedAt: new Date().toISOString(),
        signerName,
        strokes,
      },
      signedContent: extractSignedContent(document),
    },
  });

export const archiveDocument = documentId =>
  archiveRecord('archiveDocument', documentId);

export const restoreDocument = documentId =>
  restoreRecord('restoreDocument', documentId);
