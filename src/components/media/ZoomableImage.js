import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  ScrollView,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { usePageZoom } from '../pages/usePageZoom';
import { MediaImage } from './MediaImage';

/** Fills `viewport` with an image that zooms by pinch and double tap. */
export const ZoomableImage = ({ url, label, viewport, onZoomedChange }) => {
  const imageZoom = usePageZoom(viewport, () => {});
  const { zoom, horizontalScrollProps, verticalScrollProps } = imageZoom;
  const gesture = useSimultaneousGestures(
    imageZoom.pinchGesture,
    imageZoom.doubleTapGesture,
  );
  const isZoomed = zoom > 1;
  const width = viewport.width * zoom;

  useEffect(() => {
    if (!isZoomed) {
      return undefined;
    }
    onZoomedChange(true);
    return () => onZoomedChange(false);
  }, [isZoomed, onZoomedChange]);

  // Until the image is zoomed, swipes belong to the pager around it.
  const scrollEnabled = isZoomed && horizontalScrollProps.scrollEnabled;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, imageZoom.pinchStyle]}>
          <ScrollView
            horizontal
            bounces={false}
            {...horizontalScrollProps}
            scrollEnabled={scrollEnabled}
          >
            <ScrollView
              nestedScrollEnabled
              style={{ width, height: viewport.height }}
              {...verticalScrollProps}
              scrollEnabled={scrollEnabled}
            >
              <MediaImage
                url={url}
                resizeMode="contain"
                accessibilityLabel={label}
                style={{ width, height: viewport.height * zoom }}
              />
            </ScrollView>
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
