import { useDispatch } from 'react-redux';
import { ProductBasicFields } from '../../components/catalog/ProductBasicFields';
import {
  IconButton,
  ListSkeleton,
  Screen,
  TopBar,
} from '../../components/common';
import { FormScreen, FormTextField } from '../../components/forms';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { PRODUCT_KINDS } from '../../features/catalog/productRules';
import { useProductForm } from '../../features/catalog/useProductForm';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { deleteRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const ProductForm = ({ navigation, productId, kind }) => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const product = useRecord('product', productId);
  const { form, saveProduct } = useProductForm({ product, kind });
  const kindLabel = PRODUCT_KINDS[form.watch('kind')].label;

  const submitProduct = async values => {
    const savedProduct = await saveProduct(values);
    showToast(`Saved in ${PRODUCT_KINDS[savedProduct.kind].pluralLabel}`);
    navigation.goBack();
  };

  const deleteProduct = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${product.name}”?`,
      message: 'Documents that already contain it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      // Releases the unsaved-changes guard.
      form.reset();
      await dispatch(deleteRecord({ entityType: 'product', id: productId }));
      showToast(`${kindLabel} deleted`);
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={`${productId ? 'Edit' : 'New'} ${kindLabel.toLowerCase()}`}
      onSubmit={submitProduct}
      actions={
        product && (
          <IconButton
            icon="delete-outline"
            label="Delete"
            onPress={deleteProduct}
          />
        )
      }
    >
      {productId && <RejectionNotice recordId={productId} />}
      <ProductBasicFields productId={productId} />
      <FormTextField
        name="description"
        label="Description"
        hint="Printed under the name on offers and invoices."
        multiline
      />
    </FormScreen>
  );
};

export const ProductEditScreen = ({ navigation, route }) => {
  // The suggested number and its uniqueness check need the whole catalog.
  const isLoading = useIsCollectionLoading('product');
  return isLoading ? (
    <Screen topBar={<TopBar title="Catalog" />}>
      <ListSkeleton />
    </Screen>
  ) : (
    <ProductForm navigation={navigation} {...route.params} />
  );
};
