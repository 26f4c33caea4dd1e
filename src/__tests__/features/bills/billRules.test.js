import {
  calculateBillTotals,
  findPossibleDuplicate,
  findUsualAccountId,
  getBillBadge,
} from '../../../features/bills/billRules';

const buildBill = overrides => ({
  date: '2027-03-01',
  contactId: 'supplier',
  reference: 'HT-1',
  lines: [{ accountId: 'materials', net: '200', vat: '38' }],
  payments: [],
  balance: '238',
  ...overrides,
});

it('subtracts payments from the gross total', () => {
  expect(
    calculateBillTotals(buildBill({ payments: [{ amount: '100' }] })),
  ).toEqual({ netTotal: '200', grossTotal: '238', balance: '138' });
});

it('owes the supplier only the net under reverse charge', () => {
  expect(
    calculateBillTotals(buildBill({ isReverseCharge: true })).balance,
  ).toBe('200');
});

it.each([
  [{ dueDate: '2027-03-15' }, 'Unpaid'],
  [{ dueDate: '2027-03-14' }, 'Overdue'],
  [{ payments: [{ amount: '100' }] }, 'Partly paid'],
  [{ balance: '0', dueDate: '2027-03-14' }, 'Paid'],
  [{ balance: '-5' }, 'Credit'],
])('labels %j as %s', (overrides, expected) => {
  expect(getBillBadge(buildBill(overrides), '2027-03-15').label).toBe(expected);
});

it('suggests the account of the latest bill of the supplier', () => {
  const bills = [
    buildBill(),
    buildBill({ date: '2027-03-05', lines: [{ accountId: 'tools' }] }),
    buildBill({ date: '2027-03-09', contactId: 'other' }),
  ];
  expect(findUsualAccountId(bills, 'supplier')).toBe('tools');
});

it.each([
  ['supplier', true],
  ['other', false],
])(
  'reports the same number from %s as a duplicate: %s',
  (contactId, expected) => {
    expect(
      Boolean(
        findPossibleDuplicate([buildBill()], { contactId, reference: ' ht-1' }),
      ),
    ).toBe(expected);
  },
);
