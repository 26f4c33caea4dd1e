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

  const addProducts = products => {
    const items = products.map(product =>
      buildProductItem(product, {
        parentId,
        vatRate: product.vatRate ?? defaultVatRate,
      }),
    );
    if (items.length === 1) {
      editor.editPosition(items[0]);
    } else {
      addItems(items);
    }
  };

  return (
    <ProductPickerSheet
      visible
      onSelect={addProducts}
      onFreeText={text =>
        editor.editPosition(
          buildItem({ text, parentId, vatRate: defaultVatRate }),
        )
      }
      onClose={onClose}
    />
  );
};
