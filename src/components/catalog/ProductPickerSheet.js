import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import {
  searchProducts,
  selectActiveProducts,
} from '../../features/catalog/catalogSelectors';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { filterList } from '../../utils/segmentedList';
import { formatCount } from '../../utils/text';
import { Button, EmptyState, ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { NewProductSheet } from './NewProductSheet';
import { getProductRowProps, getPurchaseRowProps } from './ProductRow';

const OpenProductPickerSheet = ({
  onClose,
  onSelect,
  onFreeText,
  contactId,
  isPurchase = false,
  excludedIds,
  newProductUnit,
  title = 'Add from catalog',
}) => {
  const format = useFormat();
  const pricingContext = usePricingContext(contactId);
  const activeProducts = useSelector(selectActiveProducts);
  const products = useMemo(
    () =>
      excludedIds
        ? filterList(activeProducts, ({ id }) => !excludedIds.has(id))
        : activeProducts,
    [activeProducts, excludedIds],
  );
  const getRowProps = isPurchase ? getPurchaseRowProps : getProductRowProps;
  const [selectedIds, setSelectedIds] = useState([]);
  const [newProductName, setNewProductName] = useState(null);

  const submitSelection = (createdProducts = []) => {
    const selectedProducts = selectedIds
      .map(id => pricingContext.getProduct(id))
      .filter(Boolean)
      .concat(createdProducts);
    onClose();
    if (selectedProducts.length > 0) {
      onSelect(selectedProducts);
    }
  };

  const submitFreeText = text => {
    submitSelection();
    onFreeText(text);
  };

  return (
    <>
      <PickerSheet
        multiple
        title={title}
        options={products}
        value={selectedIds}
        onChange={setSelectedIds}
        onClose={onClose}
        getValue={product => product.id}
        getLabel={product => product.name}
        getRowProps={product => getRowProps(product, format, pricingContext)}
        filterOptions={searchProducts}
        searchPlaceholder="Search name or number"
        queryActions={
          onFreeText && [
            {
              icon: 'edit',
              label: 'Free text line',
              onPress: submitFreeText,
            },
          ]
        }
        createLabel="New catalog item"
        onCreate={setNewProductName}
        empty={
          pricingContext.isLoading ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              compact
              illustration="catalog"
              title="Your catalog is empty"
              message="Save an item once and use it on every job."
            />
          )
        }
        footer={
          selectedIds.length > 0 && (
            <Button
              title={`Add ${formatCount(selectedIds.length, 'item')}`}
              onPress={() => submitSelection()}
            />
          )
        }
      />
      {newProductName !== null && (
        <NewProductSheet
          initialFields={{
            name: newProductName,
            ...(newProductUnit && { sellUnit: newProductUnit }),
          }}
          submitLabel="Save and add"
          onClose={() => setNewProductName(null)}
          onCreated={product => submitSelection([product])}
        />
      )}
    </>
  );
};

/**
 * Picks or creates products. `onSelect` receives them in the order of selection. It shows the
 * prices of `contactId`, or purchase prices with `isPurchase`, and omits the Set `excludedIds`.
 */
export const ProductPickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenProductPickerSheet {...props} /> : null;
