import { calculateScrollOffset } from '../../utils/scrolling';

const VIEWPORT = { top: 100, height: 300 };

it.each([
  ['keeps the offset for a visible target', { top: 200, height: 70 }, 100],
  [
    'scrolls down to a target below the viewport',
    { top: 500, height: 70 },
    290,
  ],
  ['scrolls up to a target above the viewport', { top: 60, height: 70 }, 40],
  [
    'shows the top of a target taller than the viewport',
    { top: 500, height: 400 },
    480,
  ],
])('%s', (_description, target, expected) => {
  expect(calculateScrollOffset(target, VIEWPORT, 20)).toBe(expected);
});
