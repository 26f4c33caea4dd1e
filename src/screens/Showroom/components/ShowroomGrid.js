import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, VirtualList } from '../../../components/common';
import { BottomPaddingContext } from '../../../components/common/Screen';
import { MAX_ROW_LINE_COUNT } from '../../../constants/fonts';
import { radius, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { calculateUnitPricing } from '../../../features/catalog/pricing';
import {
  appendUnit,
  describeMargin,
} from '../../../features/catalog/productTexts';
import { usePricingContext } from '../../../features/catalog/usePricingContext';
import { ProductImage } from './ProductImage';

const TILE_PADDING = spacing.md / 2;
const TYPICAL_TILE_WIDTH = 170;

const Tile = ({ product, isCustomerView, onPress }) => {
  const format = useFormat();
  const pricing = calculateUnitPricing(product, usePricingContext());
  const price = format.formatUnitPrice(pricing.unitPrice);
  const margin =
    !isCustomerView &&
    pricing.unitCost !== '0' &&
    `Margin ${describeMargin(pricing, format)}`;

  return (
    <Touchable
      label={[product.name, appendUnit(price, product.sellUnit), margin]
        .filter(Boolean)
        .join(', ')}
      style={styles.tile}
      onPress={onPress}
    >
      <ProductImage
        product={product}
        size="thumbnail"
        width={TYPICAL_TILE_WIDTH}
        style={styles.image}
      />
      <View>
        <Text
          variant="bodyStrong"
          color="onBrand"
          numberOfLines={MAX_ROW_LINE_COUNT}
        >
          {product.name}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          <Text variant="section" color="accent">
            {price}
          </Text>
          {appendUnit('', product.sellUnit)}
        </Text>
        {margin && (
          <Text variant="caption" color="onBrandMuted">
            {margin}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

export const ShowroomGrid = ({ products, isCustomerView, onSelect }) => {
  const paddingBottom = useContext(BottomPaddingContext);
  return (
    <VirtualList
      data={products}
      numColumns={2}
      keyExtractor={product => product.id}
      renderItem={({ item }) => (
        <Tile
          product={item}
          isCustomerView={isCustomerView}
          onPress={() => onSelect(item)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        padding: spacing.lg - TILE_PADDING,
        paddingBottom,
      }}
    />
  );
};

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: TILE_PADDING, paddingBottom: spacing.md },
  image: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
});
