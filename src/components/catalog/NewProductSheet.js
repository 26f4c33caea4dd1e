import { useProductForm } from '../../features/catalog/useProductForm';
import { useCompany } from '../../features/company/companyHooks';
import { VatRateField } from '../company/VatRateField';
import { FormSheet } from '../forms';
import { ProductBasicFields } from './ProductBasicFields';
import { ProductNumberField } from './ProductNumberField';

// A bundle needs the full form for its components.
const KINDS = ['material', 'service', 'labor'];

export const NewProductSheet = ({
  initialFields,
  submitLabel,
  onClose,
  onCreated,
}) => {
  const company = useCompany();
  const { form, productId, saveProduct } = useProductForm({ initialFields });

  const createProduct = async values => {
    const product = await saveProduct(values);
    await onCreated(product);
  };

  return (
    <FormSheet
      form={form}
      title="New catalog item"
      submitLabel={submitLabel}
      onSubmit={createProduct}
      onClose={onClose}
    >
      <ProductBasicFields
        isNew
        kinds={KINDS}
        isUnitPreset={Boolean(initialFields.sellUnit)}
      />
      {company.taxTreatment !== 'exempt' && (
        <VatRateField name="vatRate" nullable />
      )}
      <ProductNumberField productId={productId} />
    </FormSheet>
  );
};
