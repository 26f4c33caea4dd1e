import { useProductForm } from '../../features/catalog/useProductForm';
import { FormSheet } from '../forms';
import { ProductBasicFields } from './ProductBasicFields';

export const NewProductSheet = ({ name, onClose, onCreated }) => {
  const { form, saveProduct } = useProductForm({ name });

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
      <ProductBasicFields />
    </FormSheet>
  );
};
