import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';
import { buildAxisChartProps } from './chartProps';

const MAX_BAR_WIDTH = 44;
const MAX_BAR_WIDTH_RATIO = 0.86;

/** Grouped bars. Takes ChartProps, and `onSelect({categoryIndex, seriesIndex})` for a tapped bar. */
export const BarChart = ({ height, onSelect, ...props }) => {
  const chartProps = buildAxisChartProps(props);
  const barCount = props.categories.length * props.series.length;

  const selectBar = ({ dataIndex, seriesKey }) =>
    onSelect({ categoryIndex: dataIndex, seriesIndex: Number(seriesKey) });

  return (
    <ChartFrame
      height={height}
      legendEntries={chartProps.series}
      renderChart={size => (
        <ChartKitBarChart
          {...chartProps}
          {...size}
          barRadius={3}
          barWidthRatio={Math.min(
            MAX_BAR_WIDTH_RATIO,
            (barCount * MAX_BAR_WIDTH) / size.width,
          )}
          yDomain={{ includeZero: true, nice: false }}
          showYAxisLabels={false}
          // Hidden labels still reserve the width of their text.
          formatYLabel={() => ''}
          showHorizontalGridLines={false}
          interaction={onSelect ? { mode: 'tap', onSelect: selectBar } : 'none'}
        />
      )}
    />
  );
};
