import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { pickChangedFields, trimFields } from '../../utils/recordFields';
import { createId } from '../../utils/ids';
import { useCompany } from '../company/companyHooks';
import { useRecords } from '../records/recordsHooks';
import { saveRecord } from '../records/recordsThunks';
import {
  buildProduct,
  getDefaultUnit,
  suggestProductNumber,
} from './productRules';

const toFormValues = product => ({
  kind: product.kind,
  name: product.name,
  number: product.number,
  description: product.description,
  sellPrice: product.sellPrice,
  sellUnit: product.sellUnit,
  vatRate: product.vatRate,
});

const toProductFields = values => ({
  ...trimFields(values),
  sellPrice: values.sellPrice || '0',
});

/** Edits `product`, or else a new product with `kind` and `name`. `saveProduct` resolves to the saved product. */
export const useProductForm = ({ product, kind = 'material', name = '' }) => {
  const dispatch = useDispatch();
  const company = useCompany();
  const products = useRecords('product');
  const [defaultValues] = useState(() =>
    toFormValues(
      product ??
        buildProduct({
          kind,
          name,
          number: suggestProductNumber(products, kind),
          sellPrice: '',
          sellUnit: getDefaultUnit(kind, company),
        }),
    ),
  );
  const form = useForm({ defaultValues });

  const saveProduct = async values => {
    const id = product?.id ?? createId();
    const fields = toProductFields(values);
    const changes = product
      ? pickChangedFields(toProductFields(defaultValues), fields)
      : buildProduct({ buyUnit: fields.sellUnit, ...fields });
    await dispatch(saveRecord({ entityType: 'product', id, changes }));
    return { ...product, ...changes, id };
  };

  return { form, saveProduct };
};
