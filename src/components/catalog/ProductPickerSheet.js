import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import {
  searchProducts,
  selectActiveProducts,
} from '../../features/catalog/catalogSelectors';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { formatCount } from '../../utils/text';
import { Button, EmptyState, ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { NewProductSheet } from './NewProductSheet';
import { getProductRowProps } from './ProductRow';

const OpenProductPickerSheet = ({
  onClose,
  onSelect,
  onFreeText,
  title = 'Add from catalog',
}) => {
  const format = useFormat();
  const products = useSelector(selectActiveProducts);
  const isLoading = useIsCollectionLoading('product');
  const [selectedIds, setSelectedIds] = useState([]);
  const [newProductName, setNewProductName] = useState(null);

  const submitSelection = (createdProducts = []) => {
    const selectedProducts = selectedIds
      .map(id => products.find(product => product.id === id))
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
        getRowProps={product => getProductRowProps(product, format)}
        filterOptions={searchProducts}
        searchPlaceholder="Search name or number"
        queryActions={
          onFreeText && [
            {
              icon: 'edit',
              label: 'Use as free text',
              onPress: submitFreeText,
            },
          ]
        }
        createLabel="New catalog item"
        onCreate={setNewProductName}
        empty={
          isLoading ? (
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
          name={newProductName}
          onClose={() => setNewProductName(null)}
          onCreated={product => submitSelection([product])}
        />
      )}
    </>
  );
};

/** Picks or creates products. `onSelect` receives them in the order of selection. */
export const ProductPickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenProductPickerSheet {...props} /> : null;
