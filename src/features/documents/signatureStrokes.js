// The server's limits.
const MAX_STROKE_COUNT = 200;
const MAX_POINT_COUNT = 10000;

/** Fewer points are a stray tap. */
const MIN_POINT_COUNT = 4;

const roundCoordinate = value => Math.max(0, Math.round(value * 10) / 10);

export const appendPoint = (stroke, { x, y }) => [
  ...stroke,
  [roundCoordinate(x), roundCoordinate(y)],
];

/** SVG path data. The first point is repeated so that a single point draws a dot. */
export const buildStrokePath = stroke =>
  stroke.length > 0 ? `M${stroke[0]}L${stroke.join(' ')}` : '';

/** @returns {string | undefined} A message for the user. */
export const validateStrokes = strokes => {
  const pointCount = strokes.flat().length;
  if (pointCount < MIN_POINT_COUNT) {
    return 'Sign in the box first.';
  }
  return strokes.length > MAX_STROKE_COUNT || pointCount > MAX_POINT_COUNT
    ? 'This signature is too long. Clear it and sign again.'
    : undefined;
};
