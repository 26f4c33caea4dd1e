import {
  calculateMeasurement,
  getFullCalculation,
  sumMeasurements,
} from '../../../features/measurements/calculation';
import {
  buildCalculatorInput,
  toCalculatorInput,
} from '../../../features/measurements/calculatorInput';
import {
  DOOR,
  WINDOW,
  addDeductionPreset,
} from '../../../features/measurements/deductions';

const WALL = { width: '5', height: '3' };
const ROOM = { length: '5', width: '4', height: '2.5' };
const TANK = { diameter: '2', height: '3' };

const calculateWall = (input, ignoredOpeningArea) =>
  calculateMeasurement(
    { ...buildCalculatorInput(), dims: WALL, ...input },
    ignoredOpeningArea,
  );

describe('shapes', () => {
  // prettier-ignore
  it.each([
    ['rectangle', 'area', '15 m2', WALL, '5.00 × 3.00'],
    ['rectangle', 'perimeter', '16 m', WALL, '2 × (5.00 + 3.00)'],
    ['rectangle', 'roof', '97.66 m2', { width: '10', height: '8', pitch: '35' }, '10.00 × 8.00 / cos 35°'],
    ['triangle', 'area', '8.4 m2', { base: '6', height: '2.8' }, '6.00 × 2.80 / 2'],
    ['triangle', 'perimeter', '12 m', { base: '5', left: '3', right: '4' }, '5.00 + 3.00 + 4.00'],
    ['triangle', 'roof', '32 m2', { base: '8', height: '4', pitch: '60' }, '8.00 × 4.00 / 2 / cos 60°'],
    ['circle', 'area', '12.57 m2', { diameter: '4' }, 'π × 4.00² / 4'],
    ['circle', 'perimeter', '31.42 m', { diameter: '10' }, 'π × 10.00'],
    ['circle', 'roof', '17.77 m2', { diameter: '4', pitch: '45' }, 'π × 4.00² / 4 / cos 45°'],
    ['trapezoid', 'area', '18 m2', { base: '8', top: '4', height: '3' }, '(8.00 + 4.00) / 2 × 3.00'],
    ['trapezoid', 'perimeter', '24 m', { base: '10', top: '4', left: '5', right: '5' }, '10.00 + 4.00 + 5.00 + 5.00'],
    ['trapezoid', 'roof', '36 m2', { base: '8', top: '4', height: '3', pitch: '60' }, '(8.00 + 4.00) / 2 × 3.00 / cos 60°'],
    ['cuboid', 'walls', '45 m2', ROOM, '2 × (5.00 + 4.00) × 2.50'],
    ['cuboid', 'wallsAndCeiling', '65 m2', ROOM, '2 × (5.00 + 4.00) × 2.50 + 5.00 × 4.00'],
    ['cuboid', 'ceiling', '20 m2', ROOM, '5.00 × 4.00'],
    ['cuboid', 'surface', '85 m2', ROOM, '2 × (5.00 + 4.00) × 2.50 + 2 × 5.00 × 4.00'],
    ['cuboid', 'perimeter', '18 m', ROOM, '2 × (5.00 + 4.00)'],
    ['cuboid', 'volume', '50 m3', ROOM, '5.00 × 4.00 × 2.50'],
    ['cylinder', 'side', '18.85 m2', TANK, 'π × 2.00 × 3.00'],
    ['cylinder', 'surface', '25.13 m2', TANK, 'π × 2.00 × 3.00 + 2 × π × 2.00² / 4'],
    ['cylinder', 'volume', '9.425 m3', TANK, 'π × 2.00² / 4 × 3.00'],
  ])('calculates a %s’s %s as %s', (shape, resultType, expected, dims, expectedCalculation) => {
    const actual = calculateWall({ shape, resultType, dims });

    expect(`${actual.result} ${actual.unit}`).toBe(expected);
    expect(actual.calculation).toBe(expectedCalculation);
  });

  it('rounds an exact half up', () => {
    expect(
      calculateWall({ dims: { width: '2.5', height: '4.01' } }).result,
    ).toBe('10.03');
  });

  it('puts a sum in parentheses before multiplying it', () => {
    const actual = calculateWall({
      shape: 'cuboid',
      resultType: 'wallsAndCeiling',
      dims: ROOM,
      count: 3,
    });

    expect(actual).toMatchObject({
      calculation: '3 × (2 × (5.00 + 4.00) × 2.50 + 5.00 × 4.00)',
      result: '195',
    });
  });

  it.each(['', '0', '-5', 'five', '1000.1'])(
    'has no result for the width "%s"',
    width => {
      expect(calculateWall({ dims: { ...WALL, width } })).toBeNull();
    },
  );

  it('has no result for a vertical roof', () => {
    expect(
      calculateWall({ resultType: 'roof', dims: { ...WALL, pitch: '90' } }),
    ).toBeNull();
  });

  it('has no result for sides that form no triangle', () => {
    const dims = { base: '7', left: '3', right: '4' };

    expect(
      calculateWall({ shape: 'triangle', resultType: 'perimeter', dims }),
    ).toBeNull();
  });
});

describe('deductions', () => {
  it('subtracts a door from a wall', () => {
    const actual = calculateWall({ deductionRows: [DOOR] });

    expect(`${getFullCalculation(actual)} = ${actual.result}`).toBe(
      '5.00 × 3.00 − 2.00 = 13',
    );
  });

  it('subtracts a row once from a repeated shape', () => {
    expect(calculateWall({ count: 4, deductionRows: [DOOR] }).result).toBe(
      '58',
    );
  });

  it('clamps the result at zero', () => {
    expect(
      calculateWall({ deductionRows: [{ ...DOOR, count: 8 }] }).result,
    ).toBe('0');
  });

  it('subtracts only the width of a door from a perimeter', () => {
    expect(
      calculateWall({ resultType: 'perimeter', deductionRows: [DOOR] }, '2.5')
        .result,
    ).toBe('15');
  });

  it('omits a row without a depth from a volume', () => {
    const actual = calculateWall({
      shape: 'cuboid',
      resultType: 'volume',
      dims: ROOM,
      deductionRows: [DOOR],
    });

    expect(actual).toMatchObject({ deductionRows: [], result: '50' });
  });

  it.each([
    ['2.5', '15'],
    ['2.51', '9.98'],
  ])(
    'compares each of two openings of %s m² with an ignored size of 2.5 m²',
    (area, expected) => {
      const deductionRows = [{ label: '', dims: { area }, count: 2 }];

      expect(calculateWall({ deductionRows }, '2.5').result).toBe(expected);
    },
  );

  it('counts a repeated preset in one row', () => {
    expect(addDeductionPreset([DOOR, WINDOW], WINDOW)).toEqual([
      DOOR,
      { ...WINDOW, count: 2 },
    ]);
  });

  it('keeps a deduction that an API client stored without rows', () => {
    const stored = {
      shape: 'rectangle',
      resultType: '',
      dims: WALL,
      count: 1,
      deductionRows: [],
      deductions: '2',
      unit: 'm2',
    };

    expect(calculateMeasurement(toCalculatorInput(stored)).result).toBe('13');
  });
});

it('sums measurements by unit', () => {
  const measurements = [
    { result: '0.1', unit: 'm2' },
    { result: '14.4', unit: 'm' },
    { result: '0.2', unit: 'm2' },
  ];

  expect(sumMeasurements(measurements)).toEqual([
    { result: '0.3', unit: 'm2' },
    { result: '14.4', unit: 'm' },
  ]);
});
