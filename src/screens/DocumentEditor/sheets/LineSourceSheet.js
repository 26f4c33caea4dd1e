import { useRef } from 'react';
import { ProductPickerSheet } from '../../../components/catalog/ProductPickerSheet';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { useCompany } from '../../../features/company/companyHooks';
import { getDefaultVatRate } from '../../../features/documents/documentBuilders';
import { buildCatalogItem } from '../../../features/positions/itemPricing';
import {
  acceptsMeasurement,
  applyMeasurement,
  buildItem,
} from '../../../features/positions/positionBuilders';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLinePricing } from '../useLinePricing';

/** Picks catalog items or free text. An optional `measurement` supplies their quantity. */
export const LineSourceSheet = ({ editor, parentId, measurement, onClose }) => {
  const { formatQuantity } = useFormat();
  const { showToast } = useToast();
  const defaultVatRate = getDefaultVatRate(useCompany());
  const context = useLinePricing(editor);
  const addItems = useAsyncAction(editor.savePositions);
  const unsavedItems = useRef([]);

  const setQuantity = item =>
    measurement ? applyMeasurement(item, measurement) : item;

  const addProducts = products => {
    const items = products.map(({ id }) =>
      setQuantity(buildCatalogItem(id, context, { parentId, defaultVatRate })),
    );
    unsavedItems.current = items;
    const unmeasuredItem =
      measurement && items.find(item => !acceptsMeasurement(item, measurement));
    if (unmeasuredItem) {
      showToast(
        `${unmeasuredItem.text} isn’t sold by the ${measurement.unit}. Enter its quantity.`,
        { tone: 'danger' },
      );
    }
    if (items.length === 1) {
      editor.editPosition(items[0]);
    } else {
      editor.openSheet('quantities', { items });
    }
  };

  // The picker reports checked products just before free text, whose sheet replaces theirs.
  const addFreeText = text => {
    if (unsavedItems.current.length > 0) {
      addItems(unsavedItems.current);
    }
    editor.editPosition(
      setQuantity(buildItem({ text, parentId, vatRate: defaultVatRate })),
    );
  };

  return (
    <ProductPickerSheet
      visible
      title={
        measurement &&
        `${formatQuantity(measurement.qty, measurement.unit)} of what?`
      }
      newProductUnit={measurement?.unit}
      contactId={editor.document.contactId}
      isPurchase={editor.hasPurchaseLines}
      onSelect={addProducts}
      onFreeText={addFreeText}
      onClose={onClose}
    />
  );
};
