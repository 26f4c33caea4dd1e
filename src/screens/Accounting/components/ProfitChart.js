import { BarChart, CHART_HEIGHT } from '../../../components/charts';
import { Skeleton, Text } from '../../../components/common';
import {
  listIntervalLabels,
  pickPeriod,
} from '../../../features/accounting/periods';
import { TREND_MONTH_COUNT } from '../../../features/accounting/profitTrend';
import { useOpenEntries } from '../accountingNavigation';

const SERIES = [
  { label: 'Revenue', accountTypes: 'revenue', field: 'revenue' },
  { label: 'Expenses', accountTypes: 'expense', field: 'expenses' },
];

const IntervalChart = ({ report }) => {
  const openEntries = useOpenEntries(pickPeriod(report));

  const openBar = ({ categoryIndex, seriesIndex }) => {
    const { label, accountTypes } = SERIES[seriesIndex];
    const interval = pickPeriod(report.intervals[categoryIndex]);
    openEntries(label, { accountTypes, ...interval });
  };

  return (
    <BarChart
      label="Revenue and expenses"
      categories={listIntervalLabels(report)}
      series={SERIES.map(({ label, field }) => ({
        label,
        values: report.intervals.map(interval => interval[field]),
      }))}
      onSelect={openBar}
    />
  );
};

/** Charts the intervals of `report`, or those of `trend`, a result of `useProfitTrend`. */
export const ProfitChart = ({ report, trend }) =>
  trend ? (
    <>
      {trend.report ? (
        <IntervalChart report={trend.report} />
      ) : (
        <Skeleton height={CHART_HEIGHT} />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Chart of the last {TREND_MONTH_COUNT} months
      </Text>
    </>
  ) : (
    <IntervalChart report={report} />
  );
