import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { colors } from '../../constants/colors';
import { fonts } from '../../constants/fonts';
import { radius, spacing } from '../../constants/spacing';
import { Row, Text } from '../common';

const SERIES_COLORS = [colors.brandMid, colors.accent, colors.info];

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
};

const Legend = ({ series }) => (
  <Row gap="lg" justify="center" wrap>
    {series.map(({ label, color }) => (
      <Row key={label} gap="xs">
        <View style={[styles.marker, { backgroundColor: color }]} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
    ))}
  </Row>
);

/**
 * Grouped bars as wide as the parent.
 *
 * @param {object} props
 * @param {string} props.label Accessible name.
 * @param {string[]} props.categories One label for each group of bars.
 * @param {Array<{label: string, values: Array<string | number>}>} props.series At most three.
 * @param {(bar: {categoryIndex: number, seriesIndex: number}) => void} [props.onSelect]
 */
export const BarChart = ({
  label,
  categories,
  series,
  height = 168,
  onSelect,
}) => {
  const [width, setWidth] = useState(0);
  const chartSeries = series.map((item, index) => ({
    yKey: String(index),
    label: item.label,
    color: SERIES_COLORS[index],
  }));
  // Groups are keyed by index, because the chart would merge two equal labels.
  const data = categories.map((_category, index) => ({
    category: String(index),
    ...series.map(({ values }) => Number(values[index])),
  }));

  const selectBar = ({ dataIndex, seriesKey }) =>
    onSelect({ categoryIndex: dataIndex, seriesIndex: Number(seriesKey) });

  return (
    <View>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ChartKitBarChart
            accessibilityLabel={label}
            data={data}
            xKey="category"
            series={chartSeries}
            width={width}
            height={height}
            theme={THEME}
            barRadius={3}
            legend={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            formatXLabel={category => categories[Number(category)]}
            interaction={
              onSelect ? { mode: 'tap', onSelect: selectBar } : 'none'
            }
          />
        )}
      </View>
      {series.length > 1 && <Legend series={chartSeries} />}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
