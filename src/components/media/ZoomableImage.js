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

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          style={[
            styles.frame,
            !isZoomed && styles.unzoomed,
            imageZoom.pinchStyle,
          ]}
        >
          <ScrollView horizontal bounces={false} {...horizontalScrollProps}>
            <ScrollView
              nestedScrollEnabled
              style={{ width, height: viewport.height }}
              {...verticalScrollProps}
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
  // Leaves swipes to the pager around the image.
  unzoomed: { pointerEvents: 'none' },
});
