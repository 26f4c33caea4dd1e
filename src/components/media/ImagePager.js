import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clampValue } from '../pages/pageGeometry';
import { ZoomableImage } from './ZoomableImage';

const Pages = ({ urls, index, onIndexChange, viewport }) => {
  const scrollRef = useRef(null);
  // Null until the content is measured: before that, a scroll view ignores an offset.
  const scrolledIndexRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);
  // Remounts the images, which resets their zoom, when `index` is changed from outside.
  const [resetCount, setResetCount] = useState(0);
  const { width, height } = viewport;

  const restoreOffset = () => {
    scrolledIndexRef.current = index;
    scrollRef.current.scrollTo({ x: index * width, animated: false });
  };

  useEffect(() => {
    if (![null, index].includes(scrolledIndexRef.current)) {
      scrolledIndexRef.current = index;
      scrollRef.current.scrollTo({ x: index * width, animated: false });
      setResetCount(count => count + Number(isZoomed));
    }
  }, [index, width, isZoomed]);

  const handleScroll = ({ nativeEvent }) => {
    const nearestIndex = clampValue(
      Math.round(nativeEvent.contentOffset.x / width),
      0,
      urls.length - 1,
    );
    if (![null, nearestIndex].includes(scrolledIndexRef.current)) {
      scrolledIndexRef.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={restoreOffset}
      onScroll={handleScroll}
    >
      {urls.map((url, pageIndex) => (
        <View
          key={url}
          aria-hidden={pageIndex !== index}
          style={{ width, height }}
        >
          {Math.abs(pageIndex - index) <= 1 && (
            <ZoomableImage
              key={resetCount}
              url={url}
              label={`Photo ${pageIndex + 1} of ${urls.length}`}
              viewport={viewport}
              onZoomedChange={setIsZoomed}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
};

/** Fills its parent with the image at `index` of `urls`. A swipe calls `onIndexChange`; only adjacent images are mounted. */
export const ImagePager = props => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  return (
    <GestureHandlerRootView
      style={styles.container}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      {viewport.width > 0 && <Pages viewport={viewport} {...props} />}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
