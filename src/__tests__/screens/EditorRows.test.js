import { act } from '@testing-library/react-native';
import { buildOutline } from '../../features/positions/outline';
import { copySubtree } from '../../features/positions/positionsThunks';
import {
  selectDocumentPositions,
  selectRecords,
} from '../../features/records/recordsSelectors';
import { buildLine, buildStoredDraft } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { TREE } from '../utils/positionFixtures';
import { renderDocument } from '../utils/renderDocumentScreens';

const draft = buildStoredDraft({ positions: TREE });

const listPositions = store =>
  buildOutline(selectDocumentPositions(store.getState(), draft.id)).map(
    row => row.position,
  );

const listTexts = store =>
  listPositions(store)
    .map(({ text }) => text)
    .join(' ');

const runRowAction = async (rowText, actionLabel) => {
  await pressButton(`Options for ${rowText}`);
  await pressButton(actionLabel);
};

describe('row actions of the editor', () => {
  it('moves a line to the chosen group', async () => {
    const { store } = await renderDocument(draft);

    await runRowAction('a1', 'Move to…');
    await pressButton('3 C, Title');

    expect(listPositions(store).at(-1)).toMatchObject({
      id: 'a1',
      parentId: 'C',
    });
  });

  it('moves a group up with its lines', async () => {
    const { store } = await renderDocument(draft);

    await runRowAction('B', 'Move up');

    expect(listTexts(store)).toBe('B b1 A a1 a2 C');
  });

  it('restores the order on undo', async () => {
    const { store } = await renderDocument(draft);
    await runRowAction('a2', 'Move down');

    await pressButton('Undo last change');

    expect(listPositions(store)).toEqual(
      buildOutline(TREE).map(row => row.position),
    );
  });

  it('pastes a copied group below a line', async () => {
    const { store } = await renderDocument(draft);
    await runRowAction('B', 'Copy');

    await runRowAction('a1', 'Paste below');

    expect(listTexts(store)).toBe('A a1 B b1 a2 B b1 C');
  });

  it('pastes a line of another document without its time entries', async () => {
    const { store } = await renderDocument(draft);
    const line = buildLine({ text: 'Hours', timeEntryIds: ['entry'] });
    await act(async () =>
      store.dispatch(
        copySubtree({ positions: [line], rootId: line.id, isPurchase: false }),
      ),
    );

    await pressButton('Paste');

    const { text, timeEntryIds } = listPositions(store).at(-1);
    expect([text, timeEntryIds]).toEqual(['Hours', undefined]);
  });
});

describe('saving a free-text line to the catalog', () => {
  const line = buildLine({ text: 'Gutters', unit: 'm', unitPrice: '32' });

  const openCatalogSheet = async () => {
    const { store } = await renderDocument({ ...draft, positions: [line] });
    await runRowAction('Gutters', 'Save to catalog');
    return store;
  };

  it('creates a product with the name, unit and price of the line', async () => {
    const store = await openCatalogSheet();

    await pressButton('Save to catalog');

    expect(selectRecords(store.getState(), 'product')).toMatchObject([
      { name: 'Gutters', sellUnit: 'm', sellPrice: '32', vatRate: null },
    ]);
  });

  it('links the line to the product and keeps its own price', async () => {
    const store = await openCatalogSheet();

    await fillField('Price excl. VAT', '35');
    await pressButton('Save to catalog');

    const [product] = selectRecords(store.getState(), 'product');
    expect(listPositions(store)).toMatchObject([
      { productId: product.id, unitPrice: '32', isPriceManual: true },
    ]);
  });
});
