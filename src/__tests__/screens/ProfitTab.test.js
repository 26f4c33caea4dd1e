import { screen } from '@testing-library/react-native';
import { buildPeriod } from '../../features/accounting/periods';
import { createFakeServer } from '../utils/fakeServer';
import { pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00') });

const SALES_ROW = { accountId: 'sales', name: 'Sales', amount: '900' };

/** Opens the report of a ledger that has one sale on `saleDate`. */
const openProfitTab = async saleDate => {
  const server = createFakeServer();
  server.on('get /reports/profit-and-loss', ({ params }) => {
    const hasSale = params.startDate <= saleDate;
    const revenue = hasSale ? SALES_ROW.amount : '0';
    const data = {
      ...params,
      intervalUnit: 'month',
      intervals: [
        { ...buildPeriod('month', params.startDate), revenue, expenses: '0' },
      ],
      revenueRows: hasSale ? [SALES_ROW] : [],
      expenseRows: [],
      revenueTotal: revenue,
      expenseTotal: '0',
      profit: revenue,
    };
    return { status: 200, data };
  });
  await renderNavigation({ server });
  await pressButton('Accounting');
};

it('charts the last six months before anything is posted in January', async () => {
  await openProfitTab('2026-12-05');

  expect(
    await screen.findByText('Chart of the last 6 months'),
  ).toBeOnTheScreen();
});

it('shows the empty state if those months are empty too', async () => {
  await openProfitTab('2026-02-05');

  expect(
    await screen.findByText('Nothing booked in this period'),
  ).toBeOnTheScreen();
});

it('leads from the empty state to a new expense', async () => {
  await openProfitTab('2026-02-05');

  await pressButton('Add bill or expense');

  expect(await screen.findByText('New bill or expense')).toBeOnTheScreen();
});
