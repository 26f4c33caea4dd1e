import { getToday } from '../../utils/dates';
import { toDecimal, toDecimalString } from '../../utils/decimal';
import { loadDocumentPositions } from '../records/recordsThunks';
import { buildPurchaseOrders } from './billOfMaterials';
import { buildConversion, scaleFixedPrice } from './conversion';
import { isCancelled } from './deductions';
import { selectJobDocuments } from './documentsSelectors';
import { isEditable } from './documentStatus';
import { insertDraft, loadDocument } from './documentsThunks';

/** Resolves to the ID of the new draft. `changes` replace inherited fields. */
export const convertDocument =
  ({ documentId, type, acceptedItemIds, changes }) =>
  async dispatch => {
    const source = await dispatch(loadDocument(documentId));
    const draft = buildConversion(source, {
      type,
      acceptedItemIds,
      date: getToday(),
    });
    // A delivery note hides its order's fixed price, and may cover only a part of that order.
    if (source.type === 'deliveryNote' && source.fixedPrice && source.orderId) {
      const order = await dispatch(loadDocument(source.orderId));
      draft.fixedPrice = scaleFixedPrice(order, draft.positions);
    }
    return dispatch(insertDraft({ ...draft, ...changes }));
  };

/** Stores one draft for each supplier of `rows`, and resolves to their IDs. */
export const createPurchaseOrders =
  ({ source, rows }) =>
  dispatch =>
    Promise.all(
      buildPurchaseOrders(source, { rows, date: getToday() }).map(draft =>
        dispatch(insertDraft(draft)),
      ),
    );

/**
 * Resolves to the quantities, by item ID, that finalized documents have taken
 * from a document: those invoiced from an order, or credited from an invoice.
 */
export const loadUsedQuantities = documentId => async (dispatch, getState) => {
  const documents = selectJobDocuments(getState(), documentId);
  const followUps = documents.filter(
    document =>
      document.sourceDocId === documentId &&
      !isEditable(document) &&
      !isCancelled(document, documents),
  );
  const quantities = {};
  for (const followUp of followUps) {
    const positions = await dispatch(loadDocumentPositions(followUp.id));
    const creditedQuantities = await dispatch(loadUsedQuantities(followUp.id));
    for (const { id, qty, sourcePositionId } of positions) {
      if (sourcePositionId) {
        quantities[sourcePositionId] = toDecimalString(
          toDecimal(qty)
            .minus(creditedQuantities[id] ?? 0)
            .plus(quantities[sourcePositionId] ?? 0),
        );
      }
    }
  }
  return quantities;
};
