import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { selectIsCollectionLoaded } from '../../features/records/recordsSelectors';
import { ProductForm } from './components/ProductForm';

/** Edits `productId`, copies `sourceProductId`, or creates a product of `kind`. */
export const ProductEditScreen = ({ route }) => {
  const { productId, sourceProductId, kind } = route.params ?? {};
  const pricingContext = usePricingContext();
  // The suggested number, its uniqueness check and the list prices need both collections.
  const isLoaded = useSelector(
    state =>
      selectIsCollectionLoaded(state, 'product') &&
      selectIsCollectionLoaded(state, 'priceList'),
  );
  const product = pricingContext.getProduct(productId);
  const source = pricingContext.getProduct(sourceProductId);

  return isLoaded && (product || !productId) ? (
    <ProductForm
      product={product}
      initialFields={
        source ? { ...source, name: `${source.name} (copy)` } : { kind }
      }
      pricingContext={pricingContext}
    />
  ) : (
    <MissingRecordScreen
      title="Catalog item"
      illustration="catalog"
      isLoading={!isLoaded}
    />
  );
};
