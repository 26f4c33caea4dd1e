import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { calculatePercentage } from '../../features/catalog/pricing';
import {
  applyCurrentPrice,
  applyQuantity,
  findPricedProduct,
} from '../../features/positions/itemPricing';
import { applyLaborShare } from '../../features/positions/laborPrice';
import {
  applyItemInput,
  joinLines,
} from '../../features/positions/positionBuilders';
import { isDecimal } from '../../utils/decimal';

const DIRTY = { shouldDirty: true };

const hideZero = value => (Number(value ?? 0) === 0 ? '' : value);

const getLaborPercent = ({ unitLaborPrice, unitPrice }) =>
  hideZero(calculatePercentage(unitLaborPrice ?? 0, unitPrice ?? 0));

const buildFormValues = item => ({
  text: item.text ?? '',
  description: item.description ?? '',
  qty: item.qty ?? '0',
  unit: item.unit ?? '',
  unitPrice: hideZero(item.unitPrice),
  discountPct: hideZero(item.discountPct),
  unitCost: hideZero(item.unitCost),
  laborPct: getLaborPercent(item),
  vatRate: item.vatRate ?? null,
  isOptional: item.isOptional ?? false,
  isPriceManual: item.isPriceManual ?? false,
  isDiscountManual: item.isDiscountManual ?? false,
  parentId: item.parentId ?? null,
});

/** The form of one item. Its price and discount follow the quantity until the user types them. */
export const useItemForm = (position, { context, isNew }) => {
  const form = useForm({ defaultValues: buildFormValues(position) });
  const { control, getValues, setValue } = form;
  const [shownQty, unit] = useWatch({ control, name: ['qty', 'unit'] });
  const [baseItem, setBaseItem] = useState(position);
  // The last valid quantity as typed, before rounding; null while it is unedited.
  const [enteredQty, setEnteredQty] = useState(isNew ? position.qty : null);

  const pricedItem = useMemo(
    () =>
      enteredQty === null || !isDecimal(shownQty)
        ? { ...baseItem, unit }
        : applyQuantity({ ...baseItem, unit }, shownQty, context),
    [baseItem, unit, enteredQty, shownQty, context],
  );

  useEffect(() => {
    if (!getValues('isPriceManual')) {
      setValue('unitPrice', hideZero(pricedItem.unitPrice));
    }
    if (!getValues('isDiscountManual')) {
      setValue('discountPct', hideZero(pricedItem.discountPct));
    }
  }, [pricedItem, getValues, setValue]);

  const enterQuantity = qty => setEnteredQty(isDecimal(qty) ? qty : null);

  const showRoundedQuantity = () => {
    if (enteredQty !== null) {
      setValue('qty', pricedItem.qty);
    }
  };

  const applyMeasurement = measurement => {
    const item = { ...pricedItem, unit: unit || measurement.unit };
    setEnteredQty(measurement.qty);
    setValue('unit', item.unit, DIRTY);
    setValue('qty', applyQuantity(item, measurement.qty, context).qty, DIRTY);
    setValue(
      'description',
      joinLines([getValues('description'), measurement.description]),
      DIRTY,
    );
  };

  const resetPrice = () => {
    const item = applyCurrentPrice(
      { ...pricedItem, isPriceManual: false, isDiscountManual: false },
      context,
    );
    setValue('isPriceManual', false, DIRTY);
    setValue('isDiscountManual', false, DIRTY);
    setValue('unitCost', hideZero(item.unitCost));
    setBaseItem(item);
  };

  const restorePrice = () => {
    setValue('isPriceManual', true, DIRTY);
    setValue('unitPrice', hideZero(position.unitPrice));
  };

  const buildEditedItem = ({ laborPct, ...values }) => {
    const item = applyItemInput(pricedItem, {
      ...values,
      qty: pricedItem.qty,
      unitPrice: values.unitPrice || '0',
      discountPct: values.discountPct || '0',
      unitCost: values.unitCost || '0',
    });
    // The field shows a rounded share, which must not replace the exact one.
    return laborPct === getLaborPercent(position)
      ? item
      : applyLaborShare(item, laborPct || '0');
  };

  return {
    form,
    context,
    product: findPricedProduct(pricedItem, context),
    storedItem: position,
    pricedItem,
    enteredQty,
    enterQuantity,
    showRoundedQuantity,
    applyMeasurement,
    resetPrice,
    restorePrice,
    buildEditedItem,
  };
};
