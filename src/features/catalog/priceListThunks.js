import { selectRecords } from '../records/recordsSelectors';
import { saveRecord } from '../records/recordsThunks';
import { getEntryPrice, setEntryPrice } from './priceListRules';

/** Sets a product's price in the lists that `priceByListId` names. An empty price removes the entry. */
export const saveListPrices =
  (productId, priceByListId) => async (dispatch, getState) => {
    for (const priceList of selectRecords(getState(), 'priceList')) {
      const storedPrice = getEntryPrice(priceList, productId) ?? '';
      const price = priceByListId[priceList.id] ?? storedPrice;
      if (price !== storedPrice) {
        await dispatch(
          saveRecord({
            entityType: 'priceList',
            id: priceList.id,
            changes: {
              entries: setEntryPrice(priceList.entries, productId, price),
            },
          }),
        );
      }
    }
  };
