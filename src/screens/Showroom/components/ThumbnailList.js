import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, VirtualList } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { ProductImage } from './ProductImage';

const IMAGE_SIZE = 68;
const BORDER_WIDTH = 3;

/** Scrolls horizontally and keeps the product at `index` centered. */
export const ThumbnailList = ({ products, index, onSelect }) => {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [index, isLoaded]);

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        horizontal
        data={products}
        keyExtractor={product => product.id}
        renderItem={({ item, index: itemIndex }) => (
          <Touchable
            label={item.name}
            aria-selected={itemIndex === index}
            style={[styles.frame, itemIndex === index && styles.selectedFrame]}
            onPress={() => onSelect(item)}
          >
            <ProductImage
              product={item}
              size="thumbnail"
              width={IMAGE_SIZE}
              style={styles.image}
            />
          </Touchable>
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: IMAGE_SIZE + 2 * BORDER_WIDTH },
  content: { paddingHorizontal: spacing.lg },
  frame: {
    marginRight: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radius.button + BORDER_WIDTH,
  },
  selectedFrame: { borderColor: colors.accent },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.button },
});
