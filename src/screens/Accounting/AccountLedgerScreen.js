import { useCallback, useState } from 'react';
import { AmountRow, Card, ListRow } from '../../components/cards';
import { EmptyState, Screen, TopBar } from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useFormat } from '../../context/FormatContext';
import { useGetLedgerReportQuery } from '../../features/accounting/accountingApi';
import {
  ACCOUNT_TYPES,
  applyAccountSign,
} from '../../features/accounting/accountRules';
import { addRunningBalances } from '../../features/accounting/journalRules';
import { buildPeriod } from '../../features/accounting/periods';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { getToday } from '../../utils/dates';
import { toDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import { AccountActions } from './components/AccountActions';
import { EntryList } from './components/EntryList';
import { PeriodPicker } from './components/PeriodPicker';
import { ShareReportButton } from './components/ShareReportButton';

const ZERO_SUMS = {
  openingBalance: '0',
  debit: '0',
  credit: '0',
  closingBalance: '0',
};

const LedgerRow = ({ entry, onPress }) => {
  const { formatMoney, formatShortDate } = useFormat();
  return (
    <ListRow
      title={entry.description}
      subtitle={joinDetails([
        formatShortDate(entry.date),
        entry.balance && `Balance ${formatMoney(entry.balance)}`,
      ])}
      amount={formatMoney(entry.amount)}
      badge={entry.isReversed && { label: 'Reversed', tone: 'neutral' }}
      onPress={onPress}
    />
  );
};

const SumsCard = ({ account, sums }) => {
  const { formatMoney } = useFormat();
  const formatSigned = amount => formatMoney(applyAccountSign(account, amount));
  return (
    <Card>
      <AmountRow
        label="Opening balance"
        amount={formatSigned(sums.openingBalance)}
      />
      <AmountRow label="Debits" amount={formatSigned(sums.debit)} />
      <AmountRow
        label="Credits"
        amount={formatSigned(toDecimal(sums.credit).neg())}
      />
      <AmountRow
        strong
        label="Closing balance"
        amount={formatSigned(sums.closingBalance)}
      />
    </Card>
  );
};

const AccountLedger = ({ account, initialPeriod }) => {
  const accountId = account.id;
  const [period, setPeriod] = useState(
    () => initialPeriod ?? buildPeriod('year', getToday()),
  );
  const { currentData } = useGetLedgerReportQuery({
    name: 'trial-balance',
    ...period,
  });
  const balanceRow = currentData?.result.rows.find(
    row => row.accountId === accountId,
  );
  const sums = currentData && (balanceRow ?? ZERO_SUMS);
  const transformEntries = useCallback(
    entries => addRunningBalances(entries, account, sums?.closingBalance),
    [account, sums],
  );

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title={account.name}
          subtitle={joinDetails([
            account.number,
            ACCOUNT_TYPES[account.type].label,
          ])}
          actions={
            <>
              <ShareReportButton
                report={{
                  type: 'accountLedger',
                  title: 'Account ledger',
                  accountNumber: account.number,
                  accountId,
                  ...period,
                }}
              />
              <AccountActions
                account={account}
                hasEntries={Boolean(balanceRow)}
              />
            </>
          }
        />
      }
      banner={<OfflineBanner />}
    >
      <EntryList
        filter={{ accountId, ...period }}
        transformEntries={transformEntries}
        EntryRow={LedgerRow}
        header={
          <>
            <RejectionNotice recordId={accountId} />
            <PeriodPicker period={period} onChange={setPeriod} />
            {sums && <SumsCard account={account} sums={sums} />}
          </>
        }
        empty={
          <EmptyState
            compact
            illustration="ledger"
            title="No entries in this period"
            message="Choose another period to see earlier ones."
          />
        }
      />
    </Screen>
  );
};

export const AccountLedgerScreen = ({ route }) => {
  const account = useRecord('account', route.params.accountId);
  const isLoading = useIsCollectionLoading('account');
  return account ? (
    <AccountLedger account={account} initialPeriod={route.params.period} />
  ) : (
    <MissingRecordScreen
      title="Account"
      illustration="ledger"
      isLoading={isLoading}
    />
  );
};
