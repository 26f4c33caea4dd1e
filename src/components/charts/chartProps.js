import { colors } from '../../constants/colors';
import { fonts } from '../../constants/fonts';

/**
 * @typedef {object} ChartProps
 * @property {string} label Accessible name.
 * @property {string[]} categories
 * @property {Array<{label: string, values: Array<string | number>}>} series One value for each category.
 * @property {string} [color] The color of the first series or slice.
 * @property {number} [height]
 */

const SECONDARY_COLORS = [
  colors.accent,
  colors.info,
  colors.danger,
  colors.placeholder,
  colors.success,
  colors.warning,
  colors.onBrandMuted,
];

export const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
};

export const getChartColor = (index, firstColor = colors.brandMid) =>
  index === 0
    ? firstColor
    : SECONDARY_COLORS[(index - 1) % SECONDARY_COLORS.length];

/** Converts ChartProps to the props that the library's bar and line charts share. */
export const buildAxisChartProps = ({ label, categories, series, color }) => ({
  accessibilityLabel: label,
  // Categories are keyed by index, because the chart would merge two equal labels.
  data: categories.map((_category, index) => ({
    category: String(index),
    ...series.map(({ values }) => Number(values[index])),
  })),
  xKey: 'category',
  formatXLabel: category => categories[Number(category)],
  series: series.map((item, index) => ({
    yKey: String(index),
    label: item.label,
    color: getChartColor(index, color),
  })),
  theme: CHART_THEME,
  legend: false,
});
