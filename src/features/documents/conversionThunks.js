import { getToday } from '../../utils/dates';
import { toDecimal, toDecimalString } from '../../utils/decimal';
import { buildPricingContext } from '../catalog/pricingSelectors';
import { selectCompany } from '../company/companySelectors';
import { convertToSalesItem } from '../positions/itemPricing';
import {
  loadCollection,
  loadDocumentPositions,
} from '../records/recordsThunks';
import { buildPurchaseOrders } from './billOfMaterials';
import { buildConversion, scaleFixedPrice } from './conversion';
import { isCancelled } from './deductions';
import { getContactDefaults } from './documentBuilders';
import { selectJobDocuments } from './documentsSelectors';
import { isEditable } from './documentStatus';
import { insertDraft, loadDocument } from './documentsThunks';

/** Resolves to the ID of the new draft. */
export const convertDocument =
  ({ documentId, type, acceptedItemIds }) =>
  async dispatch => {
    const source = await dispatch(loadDocument(documentId));
    const draft = buildConversion(source, {
      type,
      acceptedItemIds,
      date: getToday(),
    });
    // A delivery note has no fixed price of its own, and may cover only a part of its order.
    if (source.type === 'deliveryNote' && source.orderId) {
      const order = await dispatch(loadDocument(source.orderId));
      draft.fixedPrice = scaleFixedPrice(order, draft.positions);
    }
    return dispatch(insertDraft(draft));
  };

/** Bills a supplier's delivery note to `customer`, who must not see its purchase prices. */
export const invoiceSupplierDelivery =
  ({ documentId, customer }) =>
  async (dispatch, getState) => {
    await dispatch(loadCollection('product'));
    await dispatch(loadCollection('priceList'));
    const source = await dispatch(loadDocument(documentId));
    const context = buildPricingContext(getState(), customer.id);
    const draft = buildConversion(source, {
      type: 'invoice',
      date: getToday(),
    });
    return dispatch(
      insertDraft({
        ...draft,
        ...getContactDefaults(customer, selectCompany(getState())),
        fixedPrice: null,
        positions: draft.positions.map(position =>
          position.kind === 'item'
            ? convertToSalesItem(position, context)
            : position,
        ),
      }),
    );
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
      ['partialInvoice', 'creditNote'].includes(document.type) &&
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
