import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { calculateUnitPricing } from '../../features/catalog/pricing';
import { getBuyUnit, PRODUCT_KINDS } from '../../features/catalog/productRules';
import { formatPerUnit } from '../../features/catalog/productTexts';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { useSyncState } from '../../features/records/recordsHooks';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';
import { IconTile } from '../common';
import { MediaImage } from '../media/MediaImage';

export const ProductThumbnail = ({ product }) =>
  product.imageUrls.length > 0 ? (
    <MediaImage
      url={product.imageUrls[0]}
      size="thumbnail"
      style={styles.thumbnail}
    />
  ) : (
    <IconTile icon={PRODUCT_KINDS[product.kind].icon} size={sizes.control} />
  );

const buildRowProps = (product, amount, unit, note) => ({
  thumbnail: <ProductThumbnail product={product} />,
  title: product.name,
  subtitle: joinDetails([product.number, formatPerUnit(unit), note]),
  amount,
});

export const getProductRowProps = (product, format, pricingContext) => {
  const { unitPrice, priceListName } = calculateUnitPricing(
    product,
    pricingContext,
  );
  return buildRowProps(
    product,
    format.formatUnitPrice(unitPrice),
    product.sellUnit,
    priceListName,
  );
};

export const getPurchaseRowProps = (product, format, pricingContext) =>
  product.bundleItems.length > 0
    ? buildRowProps(
        product,
        format.formatUnitPrice(
          calculateUnitPricing(product, pricingContext).unitCost,
        ),
        product.sellUnit,
      )
    : buildRowProps(
        product,
        format.formatUnitPrice(product.buyPrice),
        getBuyUnit(product),
      );

export const ProductRow = memo(({ product }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const pricingContext = usePricingContext();
  const syncState = useSyncState(product.id);
  return (
    <ListRow
      {...getProductRowProps(product, format, pricingContext)}
      syncState={syncState}
      onPress={() =>
        navigation.navigate('ProductEdit', { productId: product.id })
      }
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.card,
  },
});
