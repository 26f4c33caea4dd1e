import { useRef } from 'react';
import { ProductPickerSheet } from '../../../components/catalog/ProductPickerSheet';
import { useCompany } from '../../../features/company/companyHooks';
import { getDefaultVatRate } from '../../../features/documents/documentBuilders';
import {
  buildItem,
  buildProductItem,
} from '../../../features/positions/positionBuilders';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export const LineSourceSheet = ({ editor, parentId, onClose }) => {
  const defaultVatRate = getDefaultVatRate(useCompany());
  const addItems = useAsyncAction(editor.savePositions);
  const unsavedItem = useRef(null);

  const addProducts = products => {
    const items = products.map(product =>
      buildProductItem(product, {
        parentId,
        vatRate: product.vatRate ?? defaultVatRate,
      }),
    );
    if (items.length === 1) {
      unsavedItem.current = items[0];
      editor.editPosition(items[0]);
    } else {
      addItems(items);
    }
  };

  // The picker reports checked products just before free text, whose sheet replaces theirs.
  const addFreeText = text => {
    if (unsavedItem.current) {
      addItems([unsavedItem.current]);
    }
    editor.editPosition(buildItem({ text, parentId, vatRate: defaultVatRate }));
  };

  return (
    <ProductPickerSheet
      visible
      onSelect={addProducts}
      onFreeText={addFreeText}
      onClose={onClose}
    />
  );
};
