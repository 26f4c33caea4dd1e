import { sumDecimals, toDecimal } from '../../utils/decimal';
import { prefixCount } from './units';

/**
 * One result that a shape offers.
 *
 * @typedef {object} ResultType
 * @property {string} label
 * @property {'m' | 'm2' | 'm3'} unit
 * @property {Record<string, string>} fields Labels of the dimensions it needs, by name.
 * @property {(dims: Record<string, Big>) => Big} calculate
 * @property {(dims: Record<string, string>) => string} describe The formula of `calculate`.
 * @property {boolean} [isSum] The formula needs parentheses before it is multiplied.
 * @property {boolean} [isPolygon] The dimensions are the sides of a closed outline.
 */

const PI = toDecimal(Math.PI);

/** The sloped surface above `planArea`. */
const defineRoof = (planArea, fields) => ({
  label: 'Pitched roof',
  unit: 'm2',
  fields: { ...planArea.fields, ...fields, pitch: 'Pitch' },
  calculate: dims =>
    planArea
      .calculate(dims)
      .div(Math.cos((dims.pitch.toNumber() * Math.PI) / 180)),
  describe: dims => `${planArea.describe(dims)} / cos ${Number(dims.pitch)}°`,
});

const definePolygonPerimeter = fields => ({
  label: 'Perimeter',
  unit: 'm',
  fields,
  isSum: true,
  isPolygon: true,
  calculate: dims => sumDecimals(Object.values(dims)),
  describe: dims => Object.values(dims).join(' + '),
});

const rectangleArea = {
  label: 'Area',
  unit: 'm2',
  fields: { width: 'Width', height: 'Height' },
  calculate: ({ width, height }) => width.times(height),
  describe: ({ width, height }) => `${width} × ${height}`,
};

const triangleArea = {
  label: 'Area',
  unit: 'm2',
  fields: { base: 'Base', height: 'Height' },
  calculate: ({ base, height }) => base.times(height).div(2),
  describe: ({ base, height }) => `${base} × ${height} / 2`,
};

const circleArea = {
  label: 'Area',
  unit: 'm2',
  fields: { diameter: 'Diameter' },
  calculate: ({ diameter }) => PI.times(diameter.pow(2)).div(4),
  describe: ({ diameter }) => `π × ${diameter}² / 4`,
};

const trapezoidArea = {
  label: 'Area',
  unit: 'm2',
  fields: { base: 'Base', top: 'Top', height: 'Height' },
  calculate: ({ base, top, height }) => base.plus(top).div(2).times(height),
  describe: ({ base, top, height }) => `(${base} + ${top}) / 2 × ${height}`,
};

const cuboidCeiling = {
  label: 'Ceiling/floor',
  unit: 'm2',
  fields: { length: 'Length', width: 'Width' },
  calculate: ({ length, width }) => length.times(width),
  describe: ({ length, width }) => `${length} × ${width}`,
};

const cuboidPerimeter = {
  label: 'Perimeter',
  unit: 'm',
  fields: cuboidCeiling.fields,
  calculate: ({ length, width }) => length.plus(width).times(2),
  describe: ({ length, width }) => `2 × (${length} + ${width})`,
};

const circlePerimeter = {
  label: 'Perimeter',
  unit: 'm',
  fields: circleArea.fields,
  calculate: ({ diameter }) => PI.times(diameter),
  describe: ({ diameter }) => `π × ${diameter}`,
};

/** `base` times the height. */
const defineExtrusion = (label, unit, base) => ({
  label,
  unit,
  fields: { ...base.fields, height: 'Height' },
  calculate: dims => base.calculate(dims).times(dims.height),
  describe: dims => `${base.describe(dims)} × ${dims.height}`,
});

/** `side` plus `capCount` times `cap`. */
const defineCappedSurface = (label, side, cap, capCount) => ({
  label,
  unit: 'm2',
  fields: side.fields,
  isSum: true,
  calculate: dims =>
    side.calculate(dims).plus(cap.calculate(dims).times(capCount)),
  describe: dims =>
    `${side.describe(dims)} + ${prefixCount(capCount, cap.describe(dims))}`,
});

const cuboidWalls = defineExtrusion('Walls', 'm2', cuboidPerimeter);
const cylinderSide = defineExtrusion('Side', 'm2', circlePerimeter);

/** @type {Record<string, {label: string, resultTypes: Record<string, ResultType>}>} */
export const SHAPES = {
  rectangle: {
    label: 'Rectangle',
    resultTypes: {
      area: rectangleArea,
      perimeter: {
        label: 'Perimeter',
        unit: 'm',
        fields: rectangleArea.fields,
        calculate: ({ width, height }) => width.plus(height).times(2),
        describe: ({ width, height }) => `2 × (${width} + ${height})`,
      },
      roof: defineRoof(rectangleArea, { height: 'Depth' }),
    },
  },
  triangle: {
    label: 'Triangle',
    resultTypes: {
      area: triangleArea,
      perimeter: definePolygonPerimeter({
        base: 'Base',
        left: 'Left side',
        right: 'Right side',
      }),
      roof: defineRoof(triangleArea, { height: 'Depth' }),
    },
  },
  circle: {
    label: 'Circle',
    resultTypes: {
      area: circleArea,
      perimeter: circlePerimeter,
      roof: defineRoof(circleArea),
    },
  },
  trapezoid: {
    label: 'Trapezoid',
    resultTypes: {
      area: trapezoidArea,
      perimeter: definePolygonPerimeter({
        base: 'Base',
        top: 'Top',
        left: 'Left side',
        right: 'Right side',
      }),
      roof: defineRoof(trapezoidArea, { height: 'Depth' }),
    },
  },
  cuboid: {
    label: 'Cuboid',
    resultTypes: {
      walls: cuboidWalls,
      wallsAndCeiling: defineCappedSurface(
        'Walls and ceiling',
        cuboidWalls,
        cuboidCeiling,
        1,
      ),
      volume: defineExtrusion('Volume', 'm3', cuboidCeiling),
      ceiling: cuboidCeiling,
      perimeter: cuboidPerimeter,
      surface: defineCappedSurface('All sides', cuboidWalls, cuboidCeiling, 2),
    },
  },
  cylinder: {
    label: 'Cylinder',
    resultTypes: {
      side: cylinderSide,
      volume: defineExtrusion('Volume', 'm3', circleArea),
      surface: defineCappedSurface('All sides', cylinderSide, circleArea, 2),
    },
  },
};

export const getResultType = ({ shape, resultType }) =>
  SHAPES[shape].resultTypes[resultType];

/** Returns `resultType` if `shape` offers it, else its first result in `unit`, else its first. */
export const chooseResultType = ({ shape, resultType, unit }) => {
  const { resultTypes } = SHAPES[shape];
  const names = Object.keys(resultTypes);
  return (
    names.find(name => name === resultType) ??
    names.find(name => resultTypes[name].unit === unit) ??
    names[0]
  );
};
