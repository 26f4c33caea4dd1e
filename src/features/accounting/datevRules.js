export const isDatevChart = chartTemplate =>
  ['skr03', 'skr04'].includes(chartTemplate);

export const isDatevCurrency = currency => currency === 'EUR';

export const supportsDatev = ({ currency, chartTemplate }) =>
  isDatevCurrency(currency) && isDatevChart(chartTemplate);
