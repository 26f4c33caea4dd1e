/** Maximum lengths of the API schemas. */
export const NAME_MAX_LENGTH = 200;
export const UNIT_MAX_LENGTH = 20;
export const PRODUCT_NUMBER_MAX_LENGTH = 60;
export const NUMBER_PREFIX_MAX_LENGTH = 20;

export const MAX_TERM_DAYS = 365;

export const MAX_UNDO_STEPS = 100;
