import { createRecord, getRelativeDate } from '../../api/builders.js';
import {
  createBill,
  getAccountIds,
  payBill,
} from '../../api/ledgerBuilders.js';
import { createByKey } from '../demoBuilders.js';

const VAT_RATE = 19;
const TERM_DAYS = 14;

const OPENING_BALANCES = [
  { account: '1000', debit: '450' },
  { account: '1010', debit: '18200' },
  { account: '1500', debit: '14500' },
  { account: '2500', credit: '9000' },
];

const BILLS = {
  classroomPaint: {
    description: 'Paint for the classrooms',
    supplier: 'paintSupplier',
    site: 'oakwoodSchool',
    reference: 'HT-20418',
    daysAgo: 72,
    account: '5000',
    net: 1240,
    method: 'bank',
  },
  scaffolding: {
    description: 'Mobile scaffold hire',
    supplier: 'plasterSupplier',
    reference: '77-1093',
    daysAgo: 55,
    account: '5100',
    net: 680,
    method: 'bank',
  },
  plaster: {
    description: 'Plaster and corner beads',
    supplier: 'plasterSupplier',
    reference: '77-1188',
    daysAgo: 31,
    account: '5000',
    net: 860,
    method: 'bank',
  },
  vanService: {
    description: 'Van service',
    daysAgo: 24,
    account: '6300',
    net: 310,
    method: 'card',
  },
  sander: {
    description: 'Drywall sander',
    supplier: 'plasterSupplier',
    reference: '77-1240',
    daysAgo: 18,
    account: '6400',
    net: 389,
  },
  fuel: {
    description: 'Diesel',
    daysAgo: 3,
    account: '6300',
    net: 74,
    method: 'cash',
  },
  facadePaint: {
    description: 'Facade paint and primer',
    supplier: 'paintSupplier',
    reference: 'HT-20977',
    daysAgo: 1,
    account: '5000',
    net: 545,
  },
};

const seedBill = async (
  api,
  { supplier, site, daysAgo, account, net, method, ...fields },
  { contacts, sites, accountIds },
) => {
  const bill = await createBill(api, {
    ...fields,
    contactId: contacts[supplier]?.id,
    siteId: sites[site]?.id,
    date: getRelativeDate(-daysAgo),
    dueDate: supplier && getRelativeDate(TERM_DAYS - daysAgo),
    lines: [
      {
        accountId: accountIds[account],
        vatRate: String(VAT_RATE),
        net: String(net),
        vat: ((net * VAT_RATE) / 100).toFixed(2),
      },
    ],
  });
  return method ? payBill(api, bill, { method }) : bill;
};

export default async function seedCosts(api, { contacts, sites }) {
  const accountIds = await getAccountIds(api);
  const buildLine = ({ account, debit = '0', credit = '0' }) => ({
    accountId: accountIds[account],
    debit,
    credit,
  });

  await createRecord(api, 'manual-entries', {
    date: getRelativeDate(-120),
    description: 'Opening balances',
    isOpeningBalance: true,
    lines: OPENING_BALANCES.map(buildLine),
  });
  await createRecord(api, 'manual-entries', {
    date: getRelativeDate(-12),
    description: 'Wages',
    lines: [
      { account: '6000', debit: '1850' },
      { account: '1010', credit: '1850' },
    ].map(buildLine),
  });
  return {
    bills: await createByKey(BILLS, fields =>
      seedBill(api, fields, { contacts, sites, accountIds }),
    ),
  };
}
