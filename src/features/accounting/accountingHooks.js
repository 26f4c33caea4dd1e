import { useMemo } from 'react';
import { addDays } from '../../utils/dates';
import { useCompany } from '../company/companyHooks';
import { useRecords } from '../records/recordsHooks';
import { listPostableAccounts, sortByNumber } from './accountRules';

/** Returns the chart of accounts, sorted by number. */
export const useAccounts = () => {
  const accounts = useRecords('account');
  return useMemo(() => sortByNumber(accounts), [accounts]);
};

/** Returns undefined until the assignments, which identify the control accounts, are loaded. */
export const usePostableAccounts = types => {
  const accounts = useAccounts();
  const assignments = useRecords('accountAssignment');
  return assignments.length > 0
    ? listPostableAccounts(accounts, assignments, types)
    : undefined;
};

/** Returns the day after the company's lock date, or undefined without one. */
export const useFirstOpenDate = () => {
  const { lockDate } = useCompany();
  return lockDate ? addDays(lockDate, 1) : undefined;
};

/** Returns the manual entry that holds the opening balances, if there is one. */
export const useOpeningEntry = () =>
  useRecords('manualEntry').find(entry => entry.isOpeningBalance);
