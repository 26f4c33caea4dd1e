import {
  addRunningBalances,
  buildBalancingInput,
} from '../../../features/accounting/journalRules';
import {
  listOpeningAccounts,
  toOpeningAmounts,
  toOpeningLines,
} from '../../../features/accounting/openingBalances';
import { listAssignmentSlots } from '../../../features/accounting/postingRoles';

const bank = { id: 'bank', type: 'asset' };
const cash = { id: 'cash', type: 'asset' };
const loan = { id: 'loan', type: 'liability' };
const sales = { id: 'sales', type: 'revenue' };

it('calculates running balances backwards from the closing balance', () => {
  const entries = [
    { lines: [{ accountId: 'sales', debit: '50', credit: '0' }] },
    {
      lines: [
        { accountId: 'sales', debit: '0', credit: '300' },
        { accountId: 'bank', debit: '300', credit: '0' },
      ],
    },
  ];

  const actual = addRunningBalances(entries, sales, '-1250').map(
    ({ amount, balance }) => `${amount} ${balance}`,
  );

  expect(actual).toEqual(['-50 1250', '300 1300']);
});

it('proposes the line that balances a manual entry', () => {
  const inputs = [
    { side: 'debit', amount: '100.10' },
    { side: 'credit', amount: '70' },
  ];
  expect(buildBalancingInput(inputs)).toMatchObject({
    side: 'credit',
    amount: '30.1',
  });
});

it('uses the default account for a VAT rate without an assignment', () => {
  const assignments = [
    { role: 'revenue', vatRate: null, accountId: 'sales' },
    { role: 'revenue', vatRate: '7', accountId: 'reduced' },
  ];
  expect(
    listAssignmentSlots({ role: 'revenue', hasRates: true }, assignments, [
      '19',
    ]),
  ).toMatchObject([
    { vatRate: '19', accountId: 'sales' },
    { vatRate: '7', accountId: 'reduced' },
    { vatRate: null, accountId: 'sales' },
  ]);
});

describe('opening balances', () => {
  const accounts = [cash, bank, loan];
  const amounts = { cash: '', bank: '-200', loan: '9000' };

  it('credits a loan and an overdrawn bank account', () => {
    expect(toOpeningLines(accounts, amounts)).toEqual([
      { accountId: 'bank', debit: '0', credit: '200' },
      { accountId: 'loan', debit: '0', credit: '9000' },
    ]);
  });

  it('return to the form as they were typed', () => {
    expect(
      toOpeningAmounts(accounts, toOpeningLines(accounts, amounts)),
    ).toEqual(amounts);
  });

  it('exclude receivables and revenue', () => {
    const receivables = { id: 'receivables', type: 'asset' };
    const assignments = [{ role: 'receivables', accountId: 'receivables' }];
    expect(
      listOpeningAccounts([bank, receivables, sales], assignments, []),
    ).toEqual([bank]);
  });
});
