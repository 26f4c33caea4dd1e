import {
  CURRENCY_OPTIONS,
  LOCALE_OPTIONS,
} from '../../../features/company/companyOptions';
import {
  COUNTRY_OPTIONS,
  detectCountry,
  getCountryDefaults,
} from '../../../features/company/countries';

describe('getCountryDefaults', () => {
  it.each([
    ['DE', 'EUR', '19'],
    ['CH', 'CHF', '8.1'],
    ['GB', 'GBP', '20'],
    ['US', 'USD', '0'],
  ])(
    'returns for %s the currency %s and the default rate %s',
    (country, currency, vatRate) => {
      const defaults = getCountryDefaults(country);
      expect([defaults.currency, defaults.defaultVat[0]]).toEqual([
        currency,
        vatRate,
      ]);
    },
  );

  it('uses the device time zone where the country has several', () => {
    expect(getCountryDefaults('US', 'America/Denver').timeZone).toBe(
      'America/Denver',
    );
  });

  it('ignores the device time zone where the country has one', () => {
    expect(getCountryDefaults('AT', 'America/Denver').timeZone).toBe(
      'Europe/Vienna',
    );
  });

  it('has a country for every selectable currency', () => {
    const currencies = COUNTRY_OPTIONS.map(
      ({ value }) => getCountryDefaults(value).currency,
    );
    expect(currencies).toEqual(
      expect.arrayContaining(CURRENCY_OPTIONS.map(option => option.value)),
    );
  });

  it.each([
    ['currency', CURRENCY_OPTIONS],
    ['locale', LOCALE_OPTIONS],
  ])('returns only a selectable %s', (field, options) => {
    const defaultValues = COUNTRY_OPTIONS.map(
      ({ value }) => getCountryDefaults(value)[field],
    );
    expect(options.map(option => option.value)).toEqual(
      expect.arrayContaining(defaultValues),
    );
  });
});

describe('detectCountry', () => {
  it('prefers the time zone to the locale', () => {
    expect(detectCountry({ timeZone: 'Europe/Berlin', locale: 'en-US' })).toBe(
      'DE',
    );
  });

  it('falls back to the region of the locale', () => {
    expect(
      detectCountry({ timeZone: 'America/Toronto', locale: 'fr-CA' }),
    ).toBe('CA');
  });

  it('returns an empty string when neither names a country', () => {
    expect(detectCountry({ timeZone: 'UTC', locale: 'en' })).toBe('');
  });
});
