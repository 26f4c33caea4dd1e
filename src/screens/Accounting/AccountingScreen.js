import { useState } from 'react';
import { Fab, Screen, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  buildPeriod,
  buildYearToDate,
} from '../../features/accounting/periods';
import { useToday } from '../../hooks/useToday';
import {
  AddAccountFab,
  AddEntryButton,
  MoreButton,
} from './components/AccountingMenus';
import { ShareReportButton } from './components/ShareReportButton';
import { AccountsTab } from './tabs/AccountsTab';
import { BalanceTab } from './tabs/BalanceTab';
import { JournalTab } from './tabs/JournalTab';
import { ProfitTab } from './tabs/ProfitTab';
import { TaxTab } from './tabs/TaxTab';

const JOURNAL_REPORT = { type: 'journal', title: 'Journal' };

const TABS = [
  {
    value: 'profit',
    label: 'Profit',
    Content: ProfitTab,
    report: { type: 'profitAndLoss', title: 'Profit and loss' },
  },
  {
    value: 'balance',
    label: 'Balance',
    Content: BalanceTab,
    report: { type: 'balanceSheet', title: 'Balance sheet' },
  },
  {
    value: 'tax',
    label: 'Tax',
    Content: TaxTab,
    report: { type: 'taxSummary', title: 'Tax summary' },
  },
  {
    value: 'journal',
    label: 'Journal',
    Content: JournalTab,
    report: JOURNAL_REPORT,
    searchPlaceholder: 'Search entries',
    fab: <AddEntryButton as={Fab} />,
  },
  {
    value: 'accounts',
    label: 'Accounts',
    Content: AccountsTab,
    report: { type: 'trialBalance', title: 'Trial balance' },
    searchPlaceholder: 'Search number or name',
    fab: <AddAccountFab />,
  },
];

export const AccountingScreen = ({ navigation, route }) => {
  const today = useToday();
  const [period, setPeriod] = useState(() => buildPeriod('year', today));
  const [date, setDate] = useState(today);
  const [query, setQuery] = useState('');
  const tab = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];
  const reportDates =
    { balance: { endDate: date }, accounts: buildYearToDate(today) }[
      tab.value
    ] ?? period;

  const selectTab = value => {
    setQuery('');
    navigation.setParams({ tab: value });
  };

  const topBar = (
    <TopBar
      title="Accounting"
      tabs={{ options: TABS, value: tab.value, onChange: selectTab }}
      search={
        tab.searchPlaceholder && {
          value: query,
          onChange: setQuery,
          placeholder: tab.searchPlaceholder,
        }
      }
      actions={
        <>
          {!tab.fab && <AddEntryButton />}
          <ShareReportButton
            report={{ ...tab.report, ...reportDates }}
            journalReport={{ ...JOURNAL_REPORT, ...period }}
          />
          <MoreButton />
        </>
      }
    />
  );

  return (
    <Screen
      scroll={false}
      topBar={topBar}
      banner={<OfflineBanner />}
      fab={tab.fab}
    >
      <tab.Content
        period={period}
        date={date}
        query={query}
        onPeriodChange={setPeriod}
        onDateChange={setDate}
        onClearQuery={() => setQuery('')}
      />
    </Screen>
  );
};
