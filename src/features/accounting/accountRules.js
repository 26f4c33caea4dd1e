import { toDecimal } from '../../utils/decimal';

/** `sign` is 1 if the usual balance of the type is a debit, and -1 if it is a credit. */
export const ACCOUNT_TYPES = {
  asset: { label: 'Asset', groupTitle: 'Assets', sign: 1 },
  liability: { label: 'Liability', groupTitle: 'Liabilities', sign: -1 },
  tax: { label: 'Tax', groupTitle: 'Tax', sign: -1 },
  equity: { label: 'Equity', groupTitle: 'Equity', sign: -1 },
  revenue: { label: 'Revenue', groupTitle: 'Revenue', sign: -1 },
  expense: { label: 'Expense', groupTitle: 'Expenses', sign: 1 },
};

export const RESULT_ACCOUNT_TYPES = ['revenue', 'expense'];

/** Their accounts change only through invoices, bills and payments. */
export const CONTROL_ROLES = ['receivables', 'payables'];

export const formatAccount = account =>
  account ? `${account.number} ${account.name}` : '';

/** Converts debits minus credits to an amount that is positive on the account's usual side, and back. */
export const applyAccountSign = (account, amount) =>
  toDecimal(amount).times(ACCOUNT_TYPES[account.type].sign);

export const sortByNumber = accounts =>
  [...accounts].sort((first, second) =>
    first.number < second.number ? -1 : 1,
  );

/** Returns the accounts to which a user may direct postings. `types` selects and orders them. */
export const listPostableAccounts = (accounts, assignments, types) => {
  const controlAccountIds = assignments
    .filter(({ role }) => CONTROL_ROLES.includes(role))
    .map(({ accountId }) => accountId);
  const postable = accounts.filter(({ id }) => !controlAccountIds.includes(id));
  return (
    types?.flatMap(type => postable.filter(account => account.type === type)) ??
    postable
  );
};
