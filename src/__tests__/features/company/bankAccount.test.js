import {
  BIC_RULES,
  formatIban,
  isValidIban,
} from '../../../features/company/bankAccount';

describe('isValidIban', () => {
  it.each([
    'DE89370400440532013000',
    'de89 3704 0044 0532 0130 00',
    'GB82 WEST 1234 5698 7654 32',
    'CH93-0076-2011-6238-5295-7',
    'NO9386011117947',
  ])('accepts %s', iban => {
    expect(isValidIban(iban)).toBe(true);
  });

  it.each([
    ['a changed digit', 'DE89370400440532013001'],
    ['transposed digits', 'DE89370400440532010300'],
    ['a missing digit', 'DE8937040044053201300'],
    ['a missing country code', '89370400440532013000'],
  ])('rejects %s', (_description, iban) => {
    expect(isValidIban(iban)).toBe(false);
  });
});

it('formats an IBAN in groups of four', () => {
  expect(formatIban('at611904300234573201')).toBe('AT61 1904 3002 3457 3201');
});

describe('BIC_RULES', () => {
  it.each(['', 'COBADEFF', 'coba de ff xxx'])('accepts "%s"', bic => {
    expect(BIC_RULES.validate(bic)).toBe(true);
  });

  it('rejects nine characters', () => {
    expect(BIC_RULES.validate('COBADEFFX')).toMatch(/8 or 11/);
  });
});
