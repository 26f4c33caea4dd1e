import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  ScrollView,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { PageCounter } from './PageCounter';
import {
  calculatePageLayout,
  calculateRevealOffset,
  findBlockIdAt,
  getPageIndexAt,
} from './pageGeometry';
import { PageView } from './PageView';
import { MAX_TAP_DISTANCE, usePageZoom } from './usePageZoom';

// Scrolling renders again only after this many points.
const SCROLL_STEP = 40;
const COUNTER_CLEARANCE = 40;

/** Mounts only the pages within half a viewport of the visible area. */
export const ZoomablePages = ({
  pages,
  viewport,
  bottomInset,
  selectedBlockIds,
  onSelectBlock,
}) => {
  const [scrollY, setScrollY] = useState(0);
  const pageZoom = usePageZoom(viewport, offset =>
    setScrollY(Math.round(offset.y / SCROLL_STEP) * SCROLL_STEP),
  );
  const layout = calculatePageLayout(pages, viewport.width, pageZoom.zoom);

  const revealBlocks = useLatestCallback((currentPages, blockIds) => {
    const visibleArea = {
      y: pageZoom.offsetRef.current.y,
      height: viewport.height,
    };
    const offset = calculateRevealOffset(
      currentPages,
      layout,
      blockIds,
      visibleArea,
    );
    if (offset !== null) {
      pageZoom.scrollToY(offset);
    }
  });

  useEffect(() => {
    if (selectedBlockIds) {
      revealBlocks(pages, selectedBlockIds);
    }
  }, [pages, selectedBlockIds, revealBlocks]);

  const selectGesture = useTapGesture({
    testID: 'page-tap',
    enabled: Boolean(onSelectBlock),
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      const offset = pageZoom.offsetRef.current;
      const point = { x: offset.x + event.x, y: offset.y + event.y };
      onSelectBlock(findBlockIdAt(pages, layout, point));
    },
  });
  const gesture = useSimultaneousGestures(
    pageZoom.pinchGesture,
    pageZoom.doubleTapGesture,
    selectGesture,
  );

  const hasCounter = pages.length > 1;
  const contentHeight =
    layout.contentHeight + bottomInset + (hasCounter ? COUNTER_CLEARANCE : 0);
  const firstIndex = getPageIndexAt(layout, scrollY - viewport.height * 0.5);
  const lastIndex = getPageIndexAt(layout, scrollY + viewport.height * 1.5);
  const scrollProgress = scrollY / Math.max(contentHeight - viewport.height, 1);
  const currentIndex = getPageIndexAt(layout, scrollProgress * contentHeight);

  const renderPage = (page, sliceIndex) => {
    const index = firstIndex + sliceIndex;
    const position = {
      left: layout.margin,
      top: layout.margin + index * layout.stride,
    };
    return (
      <View key={index} style={[styles.page, position]}>
        <PageView
          page={page}
          scale={layout.scale}
          label={`Page ${index + 1} of ${pages.length}`}
          selectedBlockIds={selectedBlockIds}
        />
      </View>
    );
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, pageZoom.pinchStyle]}>
            <ScrollView
              horizontal
              bounces={false}
              {...pageZoom.horizontalScrollProps}
            >
              <ScrollView
                nestedScrollEnabled
                style={{ width: layout.contentWidth, height: viewport.height }}
                {...pageZoom.verticalScrollProps}
              >
                <View style={{ height: contentHeight }}>
                  {pages.slice(firstIndex, lastIndex + 1).map(renderPage)}
                </View>
              </ScrollView>
            </ScrollView>
          </Animated.View>
        </View>
      </GestureDetector>
      {hasCounter && (
        <PageCounter
          pageNumber={currentIndex + 1}
          pageCount={pages.length}
          bottomInset={bottomInset}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { position: 'absolute' },
});
