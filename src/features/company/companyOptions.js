const CURRENCY_NAMES = {
  EUR: 'Euro',
  GBP: 'British pound',
  CHF: 'Swiss franc',
  USD: 'US dollar',
  AUD: 'Australian dollar',
  CAD: 'Canadian dollar',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  NZD: 'New Zealand dollar',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  SEK: 'Swedish krona',
  AED: 'UAE dirham',
};

export const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(
  ([value, name]) => ({ value, label: `${name} (${value})` }),
);

export const LOCALE_OPTIONS = [
  { value: 'en-GB', label: 'English (United Kingdom)' },
  { value: 'en-IE', label: 'English (Ireland)' },
  { value: 'en-DE', label: 'English (continental Europe)' },
  { value: 'en-US', label: 'English (United States)' },
  { value: 'en-CA', label: 'English (Canada)' },
  { value: 'en-AU', label: 'English (Australia)' },
  { value: 'en-NZ', label: 'English (New Zealand)' },
  { value: 'de-DE', label: 'German (Germany)' },
  { value: 'de-AT', label: 'German (Austria)' },
  { value: 'de-CH', label: 'German (Switzerland)' },
];

export const CHART_TEMPLATE_OPTIONS = [
  {
    value: 'general',
    label: 'Standard accounts',
    subtitle: 'A short chart that suits most trades',
  },
  {
    value: 'skr03',
    label: 'SKR 03',
    subtitle: 'German chart, ordered by process',
  },
  {
    value: 'skr04',
    label: 'SKR 04',
    subtitle: 'German chart, ordered like the balance sheet',
  },
  {
    value: 'none',
    label: 'Essential accounts only',
    subtitle: 'Just what invoices and payments need',
  },
];
