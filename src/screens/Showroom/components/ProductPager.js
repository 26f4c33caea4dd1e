import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSwipePaging } from '../useSwipePaging';
import { ProductImage } from './ProductImage';

const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Shows the image of the product at `index`. Only its neighbors are mounted, whatever the catalog's size. */
export const ProductPager = ({ products, index, onSelect, onZoom }) => {
  const [width, setWidth] = useState(0);
  const { translateX, panHandlers } = useSwipePaging({
    index,
    pageCount: products.length,
    width,
    onIndexChange: nextIndex => onSelect(products[nextIndex]),
    onZoom,
  });

  return (
    <View
      style={styles.viewport}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      {...panHandlers}
    >
      <Animated.View style={[styles.track, { transform: [{ translateX }] }]}>
        {NEIGHBOR_OFFSETS.filter(offset => products[index + offset]).map(
          offset => (
            <ProductImage
              key={products[index + offset].id}
              product={products[index + offset]}
              size="full"
              width={width}
              style={[styles.page, { left: offset * width, width }]}
            />
          ),
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
