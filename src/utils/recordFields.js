import isEqual from 'fast-deep-equal';

/**
 * Returns the top-level fields of `edited` that differ from `initial`. A form
 * saves only these, so it keeps what another device changed while it was open.
 */
export const pickChangedFields = (initial, edited) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !isEqual(value, initial[field]),
    ),
  );

/** Trims the top-level strings of `fields`. */
export const trimFields = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );
