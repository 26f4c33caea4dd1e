import { PieChart as ChartKitPieChart } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';
import { CHART_THEME, getChartColor } from './chartProps';

/** One slice for each positive value of the first series. Takes ChartProps. */
export const PieChart = ({ label, categories, series, color, height }) => {
  const slices = categories
    .map((category, index) => ({
      label: category,
      value: Number(series[0].values[index]),
      color: getChartColor(index, color),
    }))
    .filter(slice => slice.value > 0);

  return (
    <ChartFrame
      height={height}
      legendEntries={slices}
      renderChart={size => (
        <ChartKitPieChart
          {...size}
          accessibilityLabel={label}
          data={slices}
          valueKey="value"
          labelKey="label"
          colorKey="color"
          theme={CHART_THEME}
          legend={false}
        />
      )}
    />
  );
};
