import {
  VIEW_BOX,
  buildFigure,
} from '../../../components/measurements/shapeGeometry';
import { SHAPES } from '../../../features/measurements/shapes';

const EXTREME_LENGTHS = [0.0001, 3, 1000, undefined];

const listCombinations = ([name, ...otherNames]) =>
  name
    ? listCombinations(otherNames).flatMap(dims =>
        EXTREME_LENGTHS.map(length => ({ ...dims, [name]: length })),
      )
    : [{}];

const isInViewBox = ({ x, y }) =>
  x >= 0 && x <= VIEW_BOX.width && y >= 0 && y <= VIEW_BOX.height;

it('draws a rectangle to scale', () => {
  const { wall } = buildFigure('rectangle', 'area', { width: 6, height: 2 });

  expect(wall.width / wall.height).toBeCloseTo(3);
});

it.each(Object.keys(SHAPES))(
  'keeps the labels of a %s in the view box at extreme proportions',
  shape => {
    const labels = Object.entries(SHAPES[shape].resultTypes).flatMap(
      ([resultType, { fields }]) =>
        listCombinations(Object.keys(fields)).flatMap(dims =>
          Object.values(buildFigure(shape, resultType, dims).labels),
        ),
    );

    expect(labels.filter(label => !isInViewBox(label))).toEqual([]);
  },
);
