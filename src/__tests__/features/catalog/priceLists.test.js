import { raisePrice } from '../../../features/catalog/priceListRules';
import { saveListPrices } from '../../../features/catalog/priceListThunks';
import {
  selectContactPriceLists,
  selectPriceLists,
} from '../../../features/catalog/pricingSelectors';
import { selectOutbox } from '../../../features/outbox/outboxSelectors';
import { createId } from '../../../utils/ids';
import { createTestStore } from '../../utils/testStore';

const paintEntry = { productId: createId(), price: '7.9' };
const tapeEntry = { productId: createId(), price: '1.8' };
const priceList = {
  id: createId(),
  name: 'Trade',
  contactIds: [createId()],
  entries: [paintEntry, tapeEntry],
};

const createStore = async () =>
  (await createTestStore({ records: { priceList: [priceList] } })).store;

describe('raisePrice', () => {
  it.each([
    ['rounds to cents', '7.9', '3.5', '8.18'],
    ['rounds half a cent up', '0.5', '1', '0.51'],
    ['keeps fractions of a cent', '0.0349', '10', '0.0384'],
    ['lowers by a negative percentage', '50', '-10', '45'],
  ])('%s', (_name, price, percent, expected) => {
    expect(raisePrice(price, percent)).toBe(expected);
  });
});

it('selects a list for its own contacts only', async () => {
  const state = (await createStore()).getState();

  expect(selectContactPriceLists(state, priceList.contactIds[0])).toMatchObject(
    [priceList],
  );
  expect(selectContactPriceLists(state, createId())).toEqual([]);
});

describe('saveListPrices', () => {
  it('removes only the entry whose price is empty', async () => {
    const store = await createStore();

    await store.dispatch(
      saveListPrices(paintEntry.productId, { [priceList.id]: '' }),
    );

    expect(selectPriceLists(store.getState())[0].entries).toEqual([tapeEntry]);
  });

  it('does not save a list whose price is unchanged', async () => {
    const store = await createStore();

    await store.dispatch(
      saveListPrices(paintEntry.productId, { [priceList.id]: '7.9' }),
    );

    expect(selectOutbox(store.getState())).toEqual([]);
  });
});
