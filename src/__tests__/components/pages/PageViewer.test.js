import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { calculateZoomedOffset } from '../../../components/pages/pageGeometry';
import { mergeRectangles } from '../../../components/pages/pageShapes';
import { PageViewer } from '../../../components/pages/PageViewer';
import { renderWithApp } from '../../utils';

// With the 12-point margins, this viewport shows the 400-point page at scale 1.
const VIEWPORT = { width: 424, height: 600 };
const PAGE_WIDTH = 400;
const PAGE_STRIDE = 612;

const buildRect = overrides => ({
  kind: 'rect',
  blockId: 'panel',
  x: 40,
  y: 40,
  width: 320,
  height: 200,
  fill: '#F6F8F9',
  ...overrides,
});

const buildPage = () => ({
  width: PAGE_WIDTH,
  height: 600,
  elements: [
    buildRect(),
    {
      kind: 'text',
      blockId: 'title',
      x: 60,
      y: 60,
      width: 80,
      height: 20,
      baseline: 14,
      text: 'Invoice',
      font: 'Manrope-Bold',
      fontSize: 16,
      fill: '#143F45',
    },
  ],
});

const renderViewer = async ({ pageCount = 1, ...props } = {}) => {
  const pages = Array.from({ length: pageCount }, buildPage);
  await renderWithApp(<PageViewer pages={pages} {...props} />);
  fireEvent(screen.getByTestId('page-viewer'), 'layout', {
    nativeEvent: { layout: VIEWPORT },
  });
  // The scroll views register their gestures in an immediate callback.
  await act(() => new Promise(resolve => setImmediate(resolve)));
};

const performGesture = (testId, event) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [event, event]),
  );

const scrollToPage = pageNumber => {
  const [, verticalScrollView] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent.scroll(verticalScrollView, {
    nativeEvent: { contentOffset: { x: 0, y: (pageNumber - 1) * PAGE_STRIDE } },
  });
};

const getDrawnPageWidth = () => screen.UNSAFE_getByType(Svg).props.width;

describe('PageViewer', () => {
  it('mounts only the pages near the scroll position', async () => {
    await renderViewer({ pageCount: 200 });

    scrollToPage(100);

    const labels = screen
      .getAllByRole('img')
      .map(page => page.props['aria-label']);
    expect(labels).toEqual([
      'Page 99 of 200',
      'Page 100 of 200',
      'Page 101 of 200',
    ]);
  });

  it('gives screen readers the text of a page', async () => {
    await renderViewer();

    expect(screen.getByHintText('Invoice')).toBeOnTheScreen();
  });

  it('draws the page larger after a pinch', async () => {
    await renderViewer();

    await performGesture('page-pinch', {
      scale: 1.5,
      focalX: 100,
      focalY: 100,
    });

    expect(getDrawnPageWidth()).toBeCloseTo(PAGE_WIDTH * 1.5);
  });

  it('draws the page larger after a double tap', async () => {
    await renderViewer();

    await performGesture('page-double-tap', { x: 100, y: 100 });

    expect(getDrawnPageWidth()).toBeGreaterThan(PAGE_WIDTH * 2);
  });

  it('fits a zoomed page to the screen after a double tap', async () => {
    await renderViewer();
    await performGesture('page-pinch', {
      scale: 1.5,
      focalX: 100,
      focalY: 100,
    });

    await performGesture('page-double-tap', { x: 100, y: 100 });

    expect(getDrawnPageWidth()).toBeCloseTo(PAGE_WIDTH);
  });

  it.each([
    ['the innermost block', { x: 100, y: 80 }, 'title'],
    ['the surrounding block', { x: 300, y: 200 }, 'panel'],
    ['no block', { x: 200, y: 500 }, null],
  ])(
    'selects %s under a tap on a later page',
    async (_, point, expectedBlockId) => {
      const onSelectBlock = jest.fn();
      await renderViewer({ pageCount: 3, onSelectBlock });
      scrollToPage(2);

      await performGesture('page-tap', point);

      expect(onSelectBlock).toHaveBeenCalledWith(expectedBlockId);
    },
  );

  it('outlines the selected block', async () => {
    await renderViewer({ selectedBlockIds: ['title'] });

    expect(screen.getByTestId('selection-outline').props).toMatchObject({
      x: 56,
      y: 56,
      width: 88,
      height: 28,
    });
  });
});

describe('calculateZoomedOffset', () => {
  it('keeps the content under the focus in place', () => {
    expect(
      calculateZoomedOffset({ x: 0, y: 300 }, { x: 100, y: 200 }, 2),
    ).toEqual({ x: 100, y: 800 });
  });
});

describe('mergeRectangles', () => {
  it('merges consecutive rectangles only if they have the same color', () => {
    const black = buildRect({ fill: '#000000' });

    const merged = mergeRectangles([buildRect(), black, black]);

    expect(merged.map(shape => shape.fill)).toEqual(['#F6F8F9', '#000000']);
  });
});
