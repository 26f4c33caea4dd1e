import {
  CANVAS,
  buildFigure,
} from '../../components/measurements/shapeGeometry';
import { SHAPES } from '../../features/measurements/shapes';

const EXTREME_LENGTHS = [0.0001, 3, 1000, undefined];

const listCombinations = ([name, ...otherNames]) =>
  name
    ? listCombinations(otherNames).flatMap(dims =>
        EXTREME_LENGTHS.map(length => ({ ...dims, [name]: length })),
      )
    : [{}];

const isOnCanvas = ({ x, y }) =>
  x >= 0 && x <= CANVAS.width && y >= 0 && y <= CANVAS.height;

it('draws a rectangle to scale', () => {
  const { wall } = buildFigure('rectangle', 'area', { width: 6, height: 2 });

  expect(wall.width / wall.height).toBeCloseTo(3);
});

it.each(Object.keys(SHAPES))(
  'keeps the labels of a %s on the canvas at extreme proportions',
  shape => {
    const labels = Object.entries(SHAPES[shape].resultTypes).flatMap(
      ([resultType, { fields }]) =>
        listCombinations(Object.keys(fields)).flatMap(dims =>
          Object.values(buildFigure(shape, resultType, dims).labels),
        ),
    );

    expect(labels.filter(label => !isOnCanvas(label))).toEqual([]);
  },
);
