import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { createId } from '../../utils/ids';
import { pickChangedFields } from '../../utils/recordFields';
import { useCompany } from '../company/companyHooks';
import { useRecords } from '../records/recordsHooks';
import { saveRecord } from '../records/recordsThunks';
import { saveListPrices } from './priceListThunks';
import { toProductFields, toProductFormValues } from './productFormValues';
import {
  buildProduct,
  getDefaultUnit,
  suggestProductNumber,
} from './productRules';

/**
 * Edits `product`, or else a new product that starts from `initialFields`.
 * `saveProduct` resolves to the saved product.
 */
export const useProductForm = ({ product, initialFields }) => {
  const dispatch = useDispatch();
  const company = useCompany();
  const products = useRecords('product');
  const priceLists = useRecords('priceList');

  const buildNewProduct = ({ kind = 'material', ...fields }) =>
    buildProduct({
      kind,
      sellUnit: getDefaultUnit(kind, company),
      ...fields,
      number: suggestProductNumber(products, kind),
    });

  const [{ productId, isNew, defaultValues }] = useState(() => ({
    productId: product?.id ?? createId(),
    isNew: !product,
    defaultValues: toProductFormValues(
      product ?? buildNewProduct(initialFields),
      priceLists,
    ),
  }));
  const form = useForm({ defaultValues });

  const pickChanges = (initial, edited) =>
    isNew ? edited : pickChangedFields(initial, edited);

  const saveProduct = async values => {
    const changes = pickChanges(
      toProductFields(defaultValues),
      toProductFields(values),
    );
    await dispatch(
      saveRecord({ entityType: 'product', id: productId, changes }),
    );
    await dispatch(
      saveListPrices(
        productId,
        pickChanges(defaultValues.listPrices, values.listPrices),
      ),
    );
    return { ...product, ...changes, id: productId };
  };

  return { form, productId, isNew, saveProduct };
};
