import {
  sumDecimals,
  toDecimal,
  toDecimalOrZero,
  toDecimalString,
} from '../../utils/decimal';
import { applyAccountSign } from './accountRules';

/** Returns the debit of a journal line as a positive amount, or its credit as a negative one. */
export const getLineAmount = line => toDecimal(line.debit).minus(line.credit);

/** The inverse of `getLineAmount`. */
export const buildJournalLine = (accountId, amount) => ({
  accountId,
  debit: amount.gt(0) ? toDecimalString(amount) : '0',
  credit: amount.lt(0) ? toDecimalString(amount.abs()) : '0',
});

export const sumAccountLines = (lines, accountId) =>
  sumDecimals(
    lines.filter(line => line.accountId === accountId).map(getLineAmount),
  );

/**
 * Adds to each of `entries`, which are sorted newest first, its `amount` on
 * `account` and, if `closingBalance` is known, the `balance` after it. Both are
 * positive on the account's usual side.
 */
export const addRunningBalances = (entries, account, closingBalance) => {
  let balance = closingBalance && applyAccountSign(account, closingBalance);
  return entries.map(entry => {
    const amount = applyAccountSign(
      account,
      sumAccountLines(entry.lines, account.id),
    );
    const ledgerEntry = { ...entry, amount, balance };
    balance = balance?.minus(amount);
    return ledgerEntry;
  });
};

/** @typedef {{accountId: string | null, side: 'debit' | 'credit', amount: string}} LineInput */

const getInputAmount = ({ side, amount }) =>
  toDecimalOrZero(amount).times(side === 'debit' ? 1 : -1);

const buildLineInput = (accountId, amount) => ({
  accountId,
  side: amount.lt(0) ? 'credit' : 'debit',
  amount: amount.eq(0) ? '' : toDecimalString(amount.abs()),
});

export const toLineInput = line =>
  buildLineInput(line.accountId, getLineAmount(line));

export const fromLineInput = input =>
  buildJournalLine(input.accountId, getInputAmount(input));

/** Returns the debits minus credits of the line `inputs`. */
export const calculateDifference = inputs =>
  sumDecimals(inputs.map(getInputAmount));

/** Returns a line without an account that would balance `inputs`. */
export const buildBalancingInput = inputs =>
  buildLineInput(null, calculateDifference(inputs).neg());
