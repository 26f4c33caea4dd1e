const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$/;
const BIC_PATTERN = /^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$/;

export const normalizeBankIdentifier = text =>
  text.replace(/[\s-]/g, '').toUpperCase();

export const formatIban = text =>
  normalizeBankIdentifier(text).replace(/(.{4})(?=.)/g, '$1 ');

/** Checks the format and the ISO 7064 MOD 97-10 check digits. */
export const isValidIban = text => {
  const iban = normalizeBankIdentifier(text);
  if (!IBAN_PATTERN.test(iban)) {
    return false;
  }
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, letter =>
    parseInt(letter, 36),
  );
  return (
    [...digits].reduce(
      (remainder, digit) => (remainder * 10 + Number(digit)) % 97,
      0,
    ) === 1
  );
};

export const IBAN_RULES = {
  validate: text =>
    !text.trim() ||
    isValidIban(text) ||
    'This IBAN isn’t valid. Check it for a typing mistake.',
};

export const BIC_RULES = {
  validate: text =>
    !text.trim() ||
    BIC_PATTERN.test(normalizeBankIdentifier(text)) ||
    'A BIC has 8 or 11 letters and digits.',
};
