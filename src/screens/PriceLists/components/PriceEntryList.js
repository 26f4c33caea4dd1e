import { useDeferredValue, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { CardList, ListRow } from '../../../components/cards';
import { ProductPickerSheet } from '../../../components/catalog/ProductPickerSheet';
import { ProductThumbnail } from '../../../components/catalog/ProductRow';
import {
  Button,
  EmptyState,
  NoMatchesState,
  Row,
  SearchInput,
  SectionHeader,
} from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { searchProducts } from '../../../features/catalog/catalogSelectors';
import {
  getEntryPrice,
  raiseEntryPrices,
  setEntryPrice,
} from '../../../features/catalog/priceListRules';
import { calculateUnitPricing } from '../../../features/catalog/pricing';
import { appendUnit } from '../../../features/catalog/productTexts';
import { usePricingContext } from '../../../features/catalog/usePricingContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { sortByName } from '../../../utils/sorting';
import { PriceEntrySheet } from './PriceEntrySheet';
import { RaisePricesSheet } from './RaisePricesSheet';

const MIN_SEARCHABLE_COUNT = 10;

/** Edits the form's `entries` in a virtualized list below `header`. */
export const PriceEntryList = ({ header }) => {
  const { formatUnitPrice } = useFormat();
  const pricingContext = usePricingContext();
  const { value: entries, onChange: setEntries } = useController({
    name: 'entries',
  }).field;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [editedProduct, setEditedProduct] = useState(null);
  const picker = useDisclosure();
  const raiseSheet = useDisclosure();

  const listedIds = useMemo(
    () => new Set(entries.map(entry => entry.productId)),
    [entries],
  );
  const products = useMemo(
    () =>
      sortByName(
        [...listedIds].map(id => pricingContext.getProduct(id)).filter(Boolean),
      ),
    [listedIds, pricingContext],
  );

  const getListPrice = product => getEntryPrice({ entries }, product.id);
  const getCatalogPrice = product =>
    calculateUnitPricing(product, pricingContext).unitPrice;

  const addEntries = addedProducts => {
    setEntries([
      ...entries,
      ...addedProducts.map(product => ({
        productId: product.id,
        price: getCatalogPrice(product),
      })),
    ]);
    if (addedProducts.length === 1) {
      setEditedProduct(addedProducts[0]);
    }
  };

  const changePrice = price => {
    setEntries(setEntryPrice(entries, editedProduct.id, price));
    setEditedProduct(null);
  };

  const raisePrices = percent => {
    setEntries(raiseEntryPrices(entries, percent));
    raiseSheet.close();
  };

  const renderEntry = product => (
    <ListRow
      thumbnail={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={appendUnit(
        `Catalog ${formatUnitPrice(getCatalogPrice(product))}`,
        product.sellUnit,
      )}
      amount={formatUnitPrice(getListPrice(product))}
      onPress={() => setEditedProduct(product)}
    />
  );

  return (
    <>
      <CardList
        items={searchProducts(products, deferredQuery)}
        renderItem={renderEntry}
        isLoading={pricingContext.isLoading}
        header={
          <>
            {header}
            <SectionHeader title="Prices" />
            <Row fill gap="sm">
              <Button
                title="Add items"
                icon="add"
                variant="outline"
                size="small"
                onPress={picker.open}
              />
              {products.length > 0 && (
                <Button
                  title="Raise prices"
                  icon="trending-up"
                  variant="outline"
                  size="small"
                  onPress={raiseSheet.open}
                />
              )}
            </Row>
            {(products.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <SearchInput
                value={query}
                placeholder="Search this list"
                onChange={setQuery}
              />
            )}
          </>
        }
        empty={
          products.length > 0 ? (
            <NoMatchesState compact query={deferredQuery} />
          ) : (
            <EmptyState
              compact
              illustration="catalog"
              title="No prices yet"
              message="Add the items that have a special price. All others keep their catalog price."
            />
          )
        }
      />
      <ProductPickerSheet
        visible={picker.visible}
        title="Add to price list"
        excludedIds={listedIds}
        onSelect={addEntries}
        onClose={picker.close}
      />
      {editedProduct && (
        <PriceEntrySheet
          product={editedProduct}
          price={getListPrice(editedProduct)}
          catalogPricing={calculateUnitPricing(editedProduct, pricingContext)}
          onChange={changePrice}
          onClose={() => setEditedProduct(null)}
        />
      )}
      {raiseSheet.visible && (
        <RaisePricesSheet
          products={products}
          getListPrice={getListPrice}
          onSubmit={raisePrices}
          onClose={raiseSheet.close}
        />
      )}
    </>
  );
};
