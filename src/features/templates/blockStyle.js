const POINTS_PER_MILLIMETER = 72 / 25.4;

/** The greatest value that the API accepts for each length, in whole millimeters. */
export const MAX_MILLIMETERS = {
  width: 210,
  height: 105,
  padding: 14,
  cornerRadius: 14,
  spaceBefore: 70,
  spaceAfter: 70,
};

export const FONT_SIZE_LIMITS = { min: 5, max: 48 };

const STYLE_KEYS = [
  ...Object.keys(MAX_MILLIMETERS),
  'fontSize',
  'weight',
  'align',
  'verticalAlign',
  'color',
  'accentColor',
  'backgroundColor',
  'borderColor',
  'keepWithNext',
];

export const isHexColor = text => /^#[0-9a-f]{6}$/i.test(text);

/** Returns a decimal string, rounded to a tenth. */
export const toMillimeters = points =>
  String(Math.round((points / POINTS_PER_MILLIMETER) * 10) / 10);

const toPoints = millimeters =>
  Math.round(Number(millimeters) * POINTS_PER_MILLIMETER * 100) / 100;

const toFormValue = (key, value) => {
  if (!value) {
    return '';
  }
  if (key in MAX_MILLIMETERS) {
    return toMillimeters(value);
  }
  return key === 'fontSize' ? String(value) : value;
};

const toStyleValue = (key, value) => {
  if (key in MAX_MILLIMETERS) {
    return toPoints(value);
  }
  return key === 'fontSize' ? Number(value) : value;
};

/** Lengths become millimeters, and absent properties empty strings. */
export const toStyleFormValues = (style = {}) =>
  Object.fromEntries(
    STYLE_KEYS.map(key => [key, toFormValue(key, style[key])]),
  );

/** An unchanged length keeps its exact points from `initialStyle`. */
export const buildStyle = (values, initialStyle = {}) =>
  Object.fromEntries(
    STYLE_KEYS.filter(key => values[key]).map(key => [
      key,
      values[key] === toFormValue(key, initialStyle[key])
        ? initialStyle[key]
        : toStyleValue(key, values[key]),
    ]),
  );
