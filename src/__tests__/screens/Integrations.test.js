import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../utils/fakeServer';
import { pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const openIntegrations = async currency => {
  const server = createFakeServer();
  server.on('get /api-keys', () => ({ status: 200, data: { items: [] } }));
  await renderNavigation({
    server,
    tab: 'Settings',
    records: { company: [{ currency }] },
  });
  await pressButton(/^Integrations/);
  await screen.findByText('GAEB tenders');
};

it('offers the DATEV export for books in euros', async () => {
  await openIntegrations('EUR');

  expect(screen.getByText('DATEV export')).toBeOnTheScreen();
});

it('omits the DATEV export for books in pounds', async () => {
  await openIntegrations('GBP');

  expect(screen.queryByText('DATEV export')).not.toBeOnTheScreen();
});
