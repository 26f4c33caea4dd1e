import { buildPricingContext } from '../catalog/pricingSelectors';
import { loadCollection } from '../records/recordsThunks';
import { positionsCopied, selectClipboard } from './clipboardSlice';
import { convertToPurchaseItem, convertToSalesItem } from './itemPricing';
import { extractSubtree, omitDocumentLinks } from './positionTree';

export const loadPricingContext = contactId => async (dispatch, getState) => {
  await Promise.all([
    dispatch(loadCollection('product')),
    dispatch(loadCollection('priceList')),
  ]);
  return buildPricingContext(getState(), contactId);
};

export const copySubtree = ({ positions, rootId, isPurchase }) =>
  positionsCopied({
    positions: extractSubtree(positions, rootId).map(omitDocumentLinks),
    isPurchase,
  });

/** Resolves to the copied rows. Their prices change only between a sales and a purchase document. */
export const readClipboard =
  ({ contactId, isPurchase }) =>
  async (dispatch, getState) => {
    const clipboard = selectClipboard(getState());
    if (clipboard.isPurchase === isPurchase) {
      return clipboard.positions;
    }
    const context = await dispatch(loadPricingContext(contactId));
    const convertItem = isPurchase ? convertToPurchaseItem : convertToSalesItem;
    return clipboard.positions.map(position =>
      position.kind === 'item' ? convertItem(position, context) : position,
    );
  };
