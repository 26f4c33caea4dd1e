import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { findEnclosingBundles } from '../../features/catalog/bundleRules';
import { PRODUCT_KINDS } from '../../features/catalog/productRules';
import {
  archiveRecord,
  restoreRecord,
} from '../../features/records/archiveThunks';
import { useRecords } from '../../features/records/recordsHooks';
import { deleteRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const useProductActions = (product, form) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const products = useRecords('product');

  const showResult = (participle, options) =>
    showToast(`${PRODUCT_KINDS[product.kind].label} ${participle}`, options);

  const restoreProduct = useAsyncAction(async () => {
    await dispatch(restoreRecord('restoreProduct', product.id));
    showResult('restored');
  });

  const archiveProduct = useAsyncAction(async () => {
    await dispatch(archiveRecord('archiveProduct', product.id));
    showResult('archived', { onUndo: restoreProduct });
  });

  const deleteProduct = useAsyncAction(async () => {
    const [bundle] = findEnclosingBundles(products, product.id);
    if (bundle) {
      await dialog.alert({
        title: 'This item can’t be deleted',
        message: `It is part of the bundle “${bundle.name}”. Remove it there first, or archive it.`,
      });
      return;
    }
    const isConfirmed = await dialog.confirm({
      title: `Delete “${product.name}”?`,
      message: 'Documents that already contain it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      // Releases the unsaved-changes guard.
      form.reset();
      await dispatch(deleteRecord({ entityType: 'product', id: product.id }));
      showResult('deleted');
      navigation.goBack();
    }
  });

  const duplicateProduct = () =>
    navigation.replace('ProductEdit', { sourceProductId: product.id });

  return { archiveProduct, restoreProduct, deleteProduct, duplicateProduct };
};
