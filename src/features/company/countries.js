import countryNames from './countryNames.json';

const BASE_PROFILE = {
  currency: 'EUR',
  locale: 'en-DE',
  defaultVat: ['0'],
  chartTemplate: 'general',
  units: ['pcs', 'm', 'm²', 'm³', 'h', 'day', 'kg', 'l', 'lump sum'],
  /** Null where the country spans several time zones. */
  timeZone: null,
  taxIdLabel: 'VAT ID',
  zipLabel: 'Postcode',
  /** Null where bank accounts are identified by IBAN. */
  bankCodeLabel: null,
};

const GERMAN_UNITS = ['Stk.', 'm', 'm²', 'm³', 'h', 'Tag', 'kg', 'l', 'psch.'];

const COUNTRY_PROFILES = {
  DE: {
    defaultVat: ['19', '7', '0'],
    locale: 'de-DE',
    timeZone: 'Europe/Berlin',
    chartTemplate: 'skr03',
    taxIdLabel: 'VAT ID or tax number',
    units: GERMAN_UNITS,
  },
  AT: {
    defaultVat: ['20', '13', '10', '0'],
    locale: 'de-AT',
    timeZone: 'Europe/Vienna',
    taxIdLabel: 'VAT ID (UID)',
    units: GERMAN_UNITS,
  },
  CH: {
    defaultVat: ['8.1', '2.6', '0'],
    currency: 'CHF',
    locale: 'de-CH',
    timeZone: 'Europe/Zurich',
    taxIdLabel: 'VAT number (UID)',
    units: GERMAN_UNITS,
  },
  GB: {
    defaultVat: ['20', '5', '0'],
    currency: 'GBP',
    locale: 'en-GB',
    timeZone: 'Europe/London',
    taxIdLabel: 'VAT number',
    bankCodeLabel: 'Sort code',
  },
  IE: {
    defaultVat: ['13.5', '23', '9', '0'],
    locale: 'en-IE',
    timeZone: 'Europe/Dublin',
    taxIdLabel: 'VAT number',
    zipLabel: 'Eircode',
  },
  US: {
    currency: 'USD',
    locale: 'en-US',
    taxIdLabel: 'Tax ID (EIN)',
    zipLabel: 'ZIP code',
    bankCodeLabel: 'Routing number',
    units: ['pcs', 'ft', 'sq ft', 'cu yd', 'h', 'day', 'lb', 'gal', 'lump sum'],
  },
  AU: {
    defaultVat: ['10', '0'],
    currency: 'AUD',
    locale: 'en-AU',
    taxIdLabel: 'ABN',
    bankCodeLabel: 'BSB',
  },
  BE: { defaultVat: ['21', '12', '6', '0'], timeZone: 'Europe/Brussels' },
  CA: {
    defaultVat: ['5', '13', '14', '15', '0'],
    currency: 'CAD',
    locale: 'en-CA',
    taxIdLabel: 'GST/HST number',
    zipLabel: 'Postal code',
    bankCodeLabel: 'Transit and institution number',
  },
  CZ: {
    defaultVat: ['21', '12', '0'],
    currency: 'CZK',
    timeZone: 'Europe/Prague',
  },
  DK: {
    defaultVat: ['25', '0'],
    currency: 'DKK',
    timeZone: 'Europe/Copenhagen',
  },
  FR: { defaultVat: ['20', '10', '5.5', '0'], timeZone: 'Europe/Paris' },
  HU: {
    defaultVat: ['27', '18', '5', '0'],
    currency: 'HUF',
    timeZone: 'Europe/Budapest',
  },
  IN: {
    defaultVat: ['18', '5', '0'],
    currency: 'INR',
    locale: 'en-GB',
    timeZone: 'Asia/Kolkata',
    taxIdLabel: 'GSTIN',
    zipLabel: 'PIN code',
    bankCodeLabel: 'IFSC',
  },
  IT: { defaultVat: ['22', '10', '4', '0'], timeZone: 'Europe/Rome' },
  LU: { defaultVat: ['17', '8', '3', '0'], timeZone: 'Europe/Luxembourg' },
  NL: { defaultVat: ['21', '9', '0'], timeZone: 'Europe/Amsterdam' },
  NZ: {
    defaultVat: ['15', '0'],
    currency: 'NZD',
    locale: 'en-NZ',
    timeZone: 'Pacific/Auckland',
    taxIdLabel: 'GST number',
    bankCodeLabel: 'Bank and branch number',
  },
  NO: { defaultVat: ['25', '0'], currency: 'NOK', timeZone: 'Europe/Oslo' },
  PL: {
    defaultVat: ['23', '8', '0'],
    currency: 'PLN',
    timeZone: 'Europe/Warsaw',
  },
  RO: {
    defaultVat: ['21', '11', '0'],
    currency: 'RON',
    timeZone: 'Europe/Bucharest',
  },
  SG: {
    defaultVat: ['9', '0'],
    currency: 'SGD',
    locale: 'en-GB',
    timeZone: 'Asia/Singapore',
    taxIdLabel: 'GST number',
    bankCodeLabel: 'Bank and branch code',
  },
  ZA: {
    defaultVat: ['15', '0'],
    currency: 'ZAR',
    locale: 'en-GB',
    timeZone: 'Africa/Johannesburg',
    taxIdLabel: 'VAT number',
    bankCodeLabel: 'Branch code',
  },
  ES: { defaultVat: ['21', '10', '4', '0'], timeZone: 'Europe/Madrid' },
  SE: {
    defaultVat: ['25', '12', '6', '0'],
    currency: 'SEK',
    timeZone: 'Europe/Stockholm',
  },
  AE: {
    defaultVat: ['5', '0'],
    currency: 'AED',
    locale: 'en-GB',
    timeZone: 'Asia/Dubai',
    taxIdLabel: 'Tax registration number',
  },
};

export const getCountryName = country => countryNames[country] ?? country;

/** Countries with a profile come first. */
export const COUNTRY_OPTIONS = [
  ...new Set([...Object.keys(COUNTRY_PROFILES), ...Object.keys(countryNames)]),
].map(value => ({ value, label: getCountryName(value) }));

export const getCountryProfile = country => ({
  ...BASE_PROFILE,
  ...COUNTRY_PROFILES[country],
});

const getDeviceOptions = () => new Intl.DateTimeFormat().resolvedOptions();

/** The time zone takes precedence, since many devices use the en-US locale outside the US. */
export const detectCountry = ({ timeZone, locale } = getDeviceOptions()) =>
  Object.keys(COUNTRY_PROFILES).find(
    country => COUNTRY_PROFILES[country].timeZone === timeZone,
  ) ??
  locale.split('-').find(subtag => subtag in countryNames) ??
  '';

/** @returns {Partial<import('../../services/api/schema').CompanyInput>} */
export const getCountryDefaults = (
  country,
  deviceTimeZone = getDeviceOptions().timeZone,
) => {
  const { currency, locale, defaultVat, units, chartTemplate, timeZone } =
    getCountryProfile(country);
  return {
    currency,
    locale,
    defaultVat,
    units,
    chartTemplate,
    timeZone: timeZone ?? deviceTimeZone,
  };
};

const REGIONAL_TIME_ZONES = [
  'America/Anchorage',
  'America/Chicago',
  'America/Denver',
  'America/Edmonton',
  'America/Halifax',
  'America/Los_Angeles',
  'America/New_York',
  'America/Phoenix',
  'America/Toronto',
  'America/Vancouver',
  'America/Winnipeg',
  'Australia/Adelaide',
  'Australia/Brisbane',
  'Australia/Perth',
  'Australia/Sydney',
  'Pacific/Honolulu',
];

export const listTimeZoneOptions = selectedTimeZone => {
  const timeZones = new Set([
    selectedTimeZone,
    getDeviceOptions().timeZone,
    ...Object.values(COUNTRY_PROFILES).map(profile => profile.timeZone),
    ...REGIONAL_TIME_ZONES,
  ]);
  return [...timeZones]
    .filter(Boolean)
    .map(value => ({ value, label: value.split('/').pop().replace(/_/g, ' ') }))
    .sort((first, second) => first.label.localeCompare(second.label));
};
