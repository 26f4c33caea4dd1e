import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { CardList, ListRow } from '../../../components/cards';
import { NoMatchesState } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { useGetLedgerReportQuery } from '../../../features/accounting/accountingApi';
import { useAccounts } from '../../../features/accounting/accountingHooks';
import {
  ACCOUNT_TYPES,
  applyAccountSign,
  RESULT_ACCOUNT_TYPES,
} from '../../../features/accounting/accountRules';
import {
  useIsCollectionLoading,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { createSearchFilter } from '../../../utils/search';
import { StaleNotice } from '../../../components/sync/QueryStates';

const searchAccounts = createSearchFilter(({ number, name }) => [number, name]);

const buildSections = (accounts, balanceRows) => {
  const balances = new Map(
    balanceRows.map(row => [row.accountId, row.closingBalance]),
  );
  return Object.entries(ACCOUNT_TYPES).map(([type, { groupTitle }]) => ({
    title: RESULT_ACCOUNT_TYPES.includes(type)
      ? `${groupTitle} this year`
      : groupTitle,
    items: accounts
      .filter(account => account.type === type)
      .map(account => ({ ...account, balance: balances.get(account.id) })),
  }));
};

const AccountRow = ({ account }) => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  return (
    <ListRow
      dense
      chevron
      title={account.name}
      subtitle={account.number}
      amount={
        account.balance &&
        formatMoney(applyAccountSign(account, account.balance))
      }
      syncState={useSyncState(account.id)}
      onPress={() =>
        navigation.push('AccountLedger', { accountId: account.id })
      }
    />
  );
};

export const AccountsTab = ({ query, onClearQuery }) => {
  const accounts = useAccounts();
  const isLoading = useIsCollectionLoading('account');
  const { data, refetch } = useGetLedgerReportQuery({ name: 'trial-balance' });
  const sections = useMemo(
    () =>
      buildSections(searchAccounts(accounts, query), data?.result.rows ?? []),
    [accounts, query, data],
  );

  return (
    <CardList
      sections={sections}
      renderItem={account => <AccountRow account={account} />}
      header={data?.isStale && <StaleNotice data={data} />}
      empty={<NoMatchesState query={query} onClear={onClearQuery} />}
      isLoading={isLoading}
      onRefresh={refetch}
    />
  );
};
