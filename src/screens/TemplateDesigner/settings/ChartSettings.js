import { useWatch } from 'react-hook-form';
import { BarChart, LineChart, PieChart } from '../../../components/charts';
import { Notice } from '../../../components/common';
import { isHexColor } from '../../../features/templates/blockStyle';
import { CHART_TYPE_LABELS } from '../../../features/templates/blockTypes';
import { FormSegmentedField } from './SegmentedField';

const CHARTS_BY_TYPE = { bar: BarChart, line: LineChart, pie: PieChart };
const MAX_LABEL_LENGTH = 14;

const truncateLabel = label =>
  label.length > MAX_LABEL_LENGTH
    ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…`
    : label;

export const ChartSettings = ({ preview }) => {
  const [chartType, accentColor] = useWatch({
    name: ['chartType', 'style.accentColor'],
  });
  const Chart = CHARTS_BY_TYPE[chartType];
  const data = preview?.chart;

  return (
    <>
      <FormSegmentedField
        name="chartType"
        label="Kind of chart"
        labels={CHART_TYPE_LABELS}
      />
      {data ? (
        <Chart
          label="Chart of the previewed amounts"
          categories={data.labels.map(truncateLabel)}
          series={data.series.map(({ name, values }) => ({
            label: name,
            values,
          }))}
          color={isHexColor(accentColor) ? accentColor : undefined}
        />
      ) : (
        <Notice message="This preview has no amounts to draw. A chart without amounts isn’t printed." />
      )}
    </>
  );
};
