import { Card, HeroFigure, ListCard } from '../../../components/cards';
import { ListSkeleton } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { RESULT_ACCOUNT_TYPES } from '../../../features/accounting/accountRules';
import { pickPeriod } from '../../../features/accounting/periods';
import { useOpenEntries } from '../accountingNavigation';
import { BillsLinkRow } from '../components/BillsLinkRow';
import { EmptyReport } from '../components/EmptyReport';
import { PeriodPicker } from '../components/PeriodPicker';
import { ProfitChart } from '../components/ProfitChart';
import { ReportBody } from '../components/ReportBody';
import { AccountRows, StatementCard } from '../components/StatementCard';
import { useProfitTrend } from '../useProfitTrend';

const isEmpty = report =>
  report.revenueRows.length === 0 && report.expenseRows.length === 0;

const listSections = report => [
  {
    label: 'Revenue',
    accountTypes: 'revenue',
    total: report.revenueTotal,
    rows: report.revenueRows,
  },
  {
    label: 'Expenses',
    accountTypes: 'expense',
    total: report.expenseTotal,
    rows: report.expenseRows,
  },
];

const ProfitReport = ({ report }) => {
  const { formatMoney } = useFormat();
  const period = pickPeriod(report);
  const openEntries = useOpenEntries(period);
  const trend = useProfitTrend(report);
  const resultLabel = Number(report.profit) < 0 ? 'Loss' : 'Profit';

  if (isEmpty(report) && trend && !trend.report) {
    return <ListSkeleton />;
  }
  if (isEmpty(report) && (!trend || isEmpty(trend.report))) {
    return (
      <EmptyReport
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
        <ProfitChart report={report} trend={trend} />
      </Card>
      {listSections(report).map(({ label, accountTypes, total, rows }) => (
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
