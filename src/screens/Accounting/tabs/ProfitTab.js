import { Card, HeroFigure, ListCard } from '../../../components/cards';
import { BarChart } from '../../../components/charts';
import { EmptyState } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { RESULT_ACCOUNT_TYPES } from '../../../features/accounting/accountRules';
import {
  listIntervalLabels,
  pickPeriod,
} from '../../../features/accounting/periods';
import { useOpenEntries } from '../accountingNavigation';
import { BillsLinkRow } from '../components/BillsLinkRow';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportBody } from '../components/ReportBody';
import { AccountRows, StatementCard } from '../components/StatementCard';

const listSections = report => [
  {
    label: 'Revenue',
    accountTypes: 'revenue',
    total: report.revenueTotal,
    rows: report.revenueRows,
    values: report.intervals.map(interval => interval.revenue),
  },
  {
    label: 'Expenses',
    accountTypes: 'expense',
    total: report.expenseTotal,
    rows: report.expenseRows,
    values: report.intervals.map(interval => interval.expenses),
  },
];

const ProfitReport = ({ report }) => {
  const { formatMoney } = useFormat();
  const period = pickPeriod(report);
  const openEntries = useOpenEntries(period);
  const sections = listSections(report);
  const resultLabel = Number(report.profit) < 0 ? 'Loss' : 'Profit';

  const openBar = ({ categoryIndex, seriesIndex }) => {
    const { label, accountTypes } = sections[seriesIndex];
    const interval = pickPeriod(report.intervals[categoryIndex]);
    openEntries(label, { accountTypes, ...interval });
  };

  if (sections.every(({ rows }) => rows.length === 0)) {
    return (
      <EmptyState
        illustration="ledger"
        title="Nothing booked in this period"
        message="Finalize an invoice or add an expense, and your profit shows here."
      />
    );
  }
  return (
    <>
      <Card>
        <HeroFigure
          onBrand={false}
          label={resultLabel}
          value={formatMoney(report.profit)}
          onPress={() =>
            openEntries(resultLabel, {
              accountTypes: RESULT_ACCOUNT_TYPES.join(),
            })
          }
        />
        <BarChart
          label="Revenue and expenses"
          categories={listIntervalLabels(report)}
          series={sections}
          onSelect={openBar}
        />
      </Card>
      {sections.map(({ label, accountTypes, total, rows }) => (
        <StatementCard
          key={label}
          title={label}
          total={total}
          onPress={() => openEntries(label, { accountTypes })}
        >
          <AccountRows rows={rows} period={period} />
        </StatementCard>
      ))}
    </>
  );
};

export const ProfitTab = ({ period, onPeriodChange }) => (
  <ReportBody
    request={{ name: 'profit-and-loss', ...period }}
    Report={ProfitReport}
    header={<PeriodPicker period={period} onChange={onPeriodChange} />}
    footer={
      <ListCard>
        <BillsLinkRow />
      </ListCard>
    }
  />
);
