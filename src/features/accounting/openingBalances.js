import { toDecimalOrZero, toDecimalString } from '../../utils/decimal';
import { applyAccountSign, listPostableAccounts } from './accountRules';
import {
  buildJournalLine,
  getLineAmount,
  sumAccountLines,
} from './journalRules';
import { findAssignment } from './postingRoles';

/** Returns the assets and liabilities, the output VAT account, and any other account of `lines`. */
export const listOpeningAccounts = (accounts, assignments, lines) => {
  const otherIds = [
    findAssignment(assignments, 'outputVat')?.accountId,
    ...lines.map(line => line.accountId),
  ];
  return listPostableAccounts(accounts, assignments).filter(
    ({ id, type }) =>
      ['asset', 'liability'].includes(type) || otherIds.includes(id),
  );
};

/** Returns the form value of each account by its ID. It is positive on the account's usual side. */
export const toOpeningAmounts = (accounts, lines) =>
  Object.fromEntries(
    accounts.map(account => {
      const amount = sumAccountLines(lines, account.id);
      return [
        account.id,
        amount.eq(0) ? '' : toDecimalString(applyAccountSign(account, amount)),
      ];
    }),
  );

export const toOpeningLines = (accounts, amounts) =>
  accounts
    .map(account =>
      buildJournalLine(
        account.id,
        applyAccountSign(account, toDecimalOrZero(amounts[account.id])),
      ),
    )
    .filter(line => !getLineAmount(line).eq(0));
