export { BarChart } from './BarChart';
export { CHART_HEIGHT } from './ChartFrame';
export { LineChart } from './LineChart';
export { PieChart } from './PieChart';
