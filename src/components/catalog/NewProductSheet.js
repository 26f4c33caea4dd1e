import { useProductForm } from '../../features/catalog/useProductForm';
import { useCompany } from '../../features/company/companyHooks';
import { VatRateField } from '../company/VatRateField';
import { FormSheet } from '../forms';
import { ProductBasicFields } from './ProductBasicFields';
import { ProductNumberField } from './ProductNumberField';

// A bundle needs the full form for its components.
const KINDS = ['material', 'service', 'labor'];

export const NewProductSheet = ({ name, unit, onClose, onCreated }) => {
  const company = useCompany();
  const { form, productId, saveProduct } = useProductForm({
    initialFields: { name, ...(unit && { sellUnit: unit }) },
  });

  const createProduct = async values => {
    const product = await saveProduct(values);
    onCreated(product);
  };

  return (
    <FormSheet
      form={form}
      title="New catalog item"
      submitLabel="Save and add"
      onSubmit={createProduct}
      onClose={onClose}
    >
      <ProductBasicFields isNew kinds={KINDS} />
      {company.taxTreatment !== 'exempt' && (
        <VatRateField name="vatRate" nullable />
      )}
      <ProductNumberField productId={productId} />
    </FormSheet>
  );
};
