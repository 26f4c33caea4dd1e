import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '../../context/FormatContext';
import { PRODUCT_KINDS } from '../../features/catalog/productRules';
import { useSyncState } from '../../features/records/recordsHooks';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';

export const getProductRowProps = (product, format) => ({
  icon: PRODUCT_KINDS[product.kind].icon,
  title: product.name,
  subtitle: joinDetails([
    product.number,
    product.sellUnit && `per ${product.sellUnit}`,
  ]),
  amount: format.formatUnitPrice(product.sellPrice),
});

export const ProductRow = memo(({ product }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const syncState = useSyncState(product.id);
  return (
    <ListRow
      {...getProductRowProps(product, format)}
      syncState={syncState}
      onPress={() =>
        navigation.navigate('ProductEdit', { productId: product.id })
      }
    />
  );
});
