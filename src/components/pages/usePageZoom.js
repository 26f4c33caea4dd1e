import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, PixelRatio } from 'react-native';
import { usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { calculateZoomedOffset, clampValue } from './pageGeometry';

const MAX_ZOOM = 3;
const DOUBLE_TAP_ZOOM = 2.2;
// Android draws each page into one bitmap and refuses bitmaps above 100 MB.
const MAX_PAGE_WIDTH_PIXELS = 3200;
export const MAX_TAP_DISTANCE = 16;

/**
 * Zooms the content of nested horizontal and vertical scroll views. A pinch only
 * transforms the viewport. When it ends, the pages are drawn again at the new
 * zoom, so that text stays sharp, and the views scroll to the same content.
 */
export const usePageZoom = (viewport, onOffsetChange) => {
  const [zoom, setZoom] = useState(1);
  const [pinchFocus, setPinchFocus] = useState(null);
  const [pinchScale] = useState(() => new Animated.Value(1));
  const horizontalRef = useRef(null);
  const verticalRef = useRef(null);
  const offsetRef = useRef({ x: 0, y: 0 });
  const focusRef = useRef(null);
  const pendingOffsetRef = useRef(null);

  const viewportPixels = viewport.width * PixelRatio.get();
  const maxZoom = clampValue(
    MAX_PAGE_WIDTH_PIXELS / viewportPixels,
    1,
    MAX_ZOOM,
  );
  const clampZoom = value => clampValue(value, 1, maxZoom);

  const updateOffset = changes => {
    offsetRef.current = { ...offsetRef.current, ...changes };
    onOffsetChange(offsetRef.current);
  };

  const applyZoom = (requestedZoom, focus) => {
    const nextZoom = clampZoom(requestedZoom);
    if (nextZoom !== zoom) {
      updateOffset(
        calculateZoomedOffset(offsetRef.current, focus, nextZoom / zoom),
      );
      pendingOffsetRef.current = offsetRef.current;
      setZoom(nextZoom);
    }
  };

  // A scroll view clamps an offset until it has measured its resized content.
  const scrollToPendingOffset = () => {
    const offset = pendingOffsetRef.current;
    pendingOffsetRef.current = null;
    if (offset) {
      horizontalRef.current.scrollTo({ x: offset.x, animated: false });
      verticalRef.current.scrollTo({ y: offset.y, animated: false });
    }
  };

  useLayoutEffect(() => {
    if (!pinchFocus) {
      pinchScale.setValue(1);
    }
  }, [pinchFocus, pinchScale]);

  const pinchGesture = usePinchGesture({
    testID: 'page-pinch',
    onActivate: event => {
      focusRef.current = { x: event.focalX, y: event.focalY };
      setPinchFocus(focusRef.current);
    },
    onUpdate: event =>
      pinchScale.setValue(clampZoom(zoom * event.scale) / zoom),
    onDeactivate: event => {
      applyZoom(zoom * event.scale, focusRef.current);
      setPinchFocus(null);
    },
  });

  const doubleTapGesture = useTapGesture({
    testID: 'page-double-tap',
    numberOfTaps: 2,
    maxDistance: 2 * MAX_TAP_DISTANCE,
    onActivate: event => applyZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event),
  });

  const scrollProps = {
    scrollEnabled: !pinchFocus,
    scrollEventThrottle: 16,
    simultaneousWith: pinchGesture,
  };

  return {
    zoom,
    offsetRef,
    scrollToY: y => verticalRef.current.scrollTo({ y }),
    pinchGesture,
    doubleTapGesture,
    pinchStyle: pinchFocus && {
      transformOrigin: [pinchFocus.x, pinchFocus.y, 0],
      transform: [{ scale: pinchScale }],
    },
    horizontalScrollProps: {
      ...scrollProps,
      ref: horizontalRef,
      onScroll: event => updateOffset({ x: event.nativeEvent.contentOffset.x }),
    },
    verticalScrollProps: {
      ...scrollProps,
      ref: verticalRef,
      onScroll: event => updateOffset({ y: event.nativeEvent.contentOffset.y }),
      onContentSizeChange: scrollToPendingOffset,
    },
  };
};
