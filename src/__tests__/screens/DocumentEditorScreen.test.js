import { act, screen } from '@testing-library/react-native';
import * as positionContent from '../../components/positions/PositionContent';
import { buildGroup } from '../../features/positions/positionBuilders';
import { synchronize } from '../../features/sync/syncThunks';
import { buildProblem } from '../utils';
import { buildLine, buildStoredDraft } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { renderDocument } from '../utils/renderDocumentScreens';

const painting = buildGroup({ text: 'Painting' });
const plastering = buildGroup({ text: 'Plastering', sort: 1 });
const draft = buildStoredDraft({
  positions: [
    painting,
    plastering,
    buildLine({ text: 'Walls', parentId: painting.id, unitPrice: '100' }),
    buildLine({
      text: 'Tape',
      parentId: painting.id,
      sort: 1,
      unitPrice: '20',
    }),
    buildLine({ text: 'Skim coat', parentId: plastering.id, unitPrice: '880' }),
  ],
});

/** The first rows hold siblings of the line "Walls" and of its group, which must not re-render. */
const buildLargeDraft = () => {
  const kitchen = buildGroup({ text: 'Kitchen', parentId: painting.id });
  const hall = buildGroup({ text: 'Hall', parentId: painting.id, sort: 1 });
  const otherLines = Array.from({ length: 1999 }, (_, sort) =>
    buildLine({
      text: `Line ${sort}`,
      sort,
      parentId: sort === 0 ? kitchen.id : hall.id,
    }),
  );
  return buildStoredDraft({
    positions: [
      painting,
      kitchen,
      hall,
      buildLine({ parentId: hall.id }),
      ...otherLines,
    ],
  });
};

const changeWallsQuantity = async quantity => {
  await pressButton(/^Walls/);
  await fillField('Quantity', quantity);
  await pressButton('Save');
};

const finalizeOffer = async () => {
  await pressButton('Finalize');
  await pressButton('Finalize offer');
};

afterEach(() => jest.restoreAllMocks());

describe('DocumentEditorScreen', () => {
  it('recalculates the totals when a quantity changes', async () => {
    await renderDocument(draft);

    await changeWallsQuantity('3');

    expect(screen.getByText('€320.00')).toBeOnTheScreen();
    expect(screen.getByText('Net €1,200.00 + VAT €228.00')).toBeOnTheScreen();
  });

  it('re-renders only the changed row and its ancestors among 2,000 lines', async () => {
    const renderItem = jest.spyOn(positionContent, 'ItemContent');
    const renderGroup = jest.spyOn(positionContent, 'GroupContent');
    await renderDocument(buildLargeDraft());
    renderItem.mockClear();
    renderGroup.mockClear();

    await changeWallsQuantity('3');

    expect(renderItem.mock.calls.map(([{ item }]) => item.text)).toEqual([
      'Walls',
    ]);
    expect(renderGroup.mock.calls.map(([{ group }]) => group.text)).toEqual([
      'Painting',
      'Hall',
    ]);
    expect(screen.getByText(/^Net €2,002,000\.00/)).toBeOnTheScreen();
  });

  it('restores a deleted group with its lines on undo', async () => {
    await renderDocument(draft);
    await pressButton('Options for Plastering');
    await pressButton('Delete group');
    expect(screen.queryByText('Skim coat')).toBeNull();

    await pressButton('Undo last change');

    expect(screen.getByText('Skim coat')).toBeOnTheScreen();
  });

  it('hides the lines of a collapsed group', async () => {
    await renderDocument(draft);

    await pressButton(/^1 Painting/);

    expect(screen.queryByText('Walls')).toBeNull();
  });

  it('shows a fixed price as an adjustment', async () => {
    await renderDocument(draft);

    await pressButton(/^Mill Lane Estates/);
    await pressButton('VAT and fixed price');
    await fillField('Fixed price', '950');
    await pressButton('Save');

    expect(screen.getByText(/^.€50\.00$/)).toBeOnTheScreen();
  });

  it('lists missing legal details before finalizing', async () => {
    await renderDocument(draft, { company: [{ taxId: '' }] });

    await pressButton('Finalize');

    expect(screen.getByText('Your tax ID is missing.')).toBeOnTheScreen();
  });

  it('points out a missing bank account before finalizing an invoice', async () => {
    await renderDocument({ ...draft, type: 'invoice' });

    await pressButton('Finalize');

    expect(screen.getByText('Your bank account is missing.')).toBeOnTheScreen();
  });

  it('shows a pending number until the server has answered', async () => {
    await renderDocument(draft);

    await finalizeOffer();

    expect(screen.getByText('Pending number')).toBeOnTheScreen();
  });

  it('returns to the draft with the reason when finalizing is rejected', async () => {
    const { server, store } = await renderDocument(draft);
    server.on(`post /documents/${draft.id}/finalize`, () =>
      buildProblem(422, 'validation_failed', 'This period is closed.'),
    );
    await finalizeOffer();

    await act(() => store.dispatch(synchronize()));

    expect(screen.getByText(/This period is closed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add line' })).toBeOnTheScreen();
  });
});
