import { LineChart as ChartKitLineChart } from 'react-native-chart-kit/v2';
import { useFormat } from '../../context/FormatContext';
import { ChartFrame } from './ChartFrame';
import { buildAxisChartProps } from './chartProps';

/** One line for each series. Takes ChartProps. */
export const LineChart = ({ height, ...props }) => {
  const { formatQuantity } = useFormat();
  const chartProps = buildAxisChartProps(props);
  return (
    <ChartFrame
      height={height}
      legendEntries={chartProps.series}
      renderChart={size => (
        <ChartKitLineChart
          {...chartProps}
          {...size}
          formatYLabel={value => formatQuantity(value)}
        />
      )}
    />
  );
};
