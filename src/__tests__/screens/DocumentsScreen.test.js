import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildFinalInvoice,
  buildFinalOffer,
  TIMESTAMP,
} from '../utils/documentFixtures';
import { pressButton } from '../utils/interactions';
import { renderDocumentList } from '../utils/renderDocumentScreens';

const documents = [
  buildFinalOffer({ date: '2026-11-02', subject: 'Stairwell' }),
  buildFinalInvoice({ date: '2026-12-21' }),
  buildFinalInvoice({
    date: '2026-10-05',
    number: 'INV-0002',
    archivedAt: TIMESTAMP,
  }),
];

const listNumbers = () =>
  screen
    .queryAllByText(/^[A-Z]{3}-\d{4}/)
    .map(({ props }) => props.children.split(' ')[0]);

describe('DocumentsScreen', () => {
  it('shows the empty state without documents', async () => {
    await renderDocumentList([]);

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it.each([
    ['current documents, newest first', {}, ['INV-0001', 'OFF-0001']],
    ['one type', { type: 'offer' }, ['OFF-0001']],
    ['the archive', { isArchive: true }, ['INV-0002']],
    [
      'unpaid invoices, archived ones included',
      { status: 'unpaid' },
      ['INV-0001', 'INV-0002'],
    ],
  ])('lists %s', async (_name, filter, expected) => {
    await renderDocumentList(documents, filter);

    expect(listNumbers()).toEqual(expected);
  });

  it('leads from the empty archive to the current documents', async () => {
    await renderDocumentList([buildFinalOffer()], { isArchive: true });

    await pressButton('Show current documents');

    expect(listNumbers()).toEqual(['OFF-0001']);
  });

  it('searches contact name and subject together', async () => {
    await renderDocumentList(documents);

    await pressButton('Search');
    fireEvent.changeText(screen.getByRole('searchbox'), 'stair mill');

    expect(listNumbers()).toEqual(['OFF-0001']);
  });
});
