import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  convertDocument,
  invoiceSupplierDelivery,
} from '../../features/documents/conversionThunks';
import { selectIsSupplierDelivery } from '../../features/documents/documentsSelectors';
import { isOptionalItem } from '../../features/positions/positionKinds';
import { useDocumentPositions } from '../../features/records/recordsHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const useConversion = document => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const positions = useDocumentPositions(document.id);
  const optionalItems =
    document.type === 'inquiry' ? [] : (positions ?? []).filter(isOptionalItem);
  const needsCustomer = useSelector(state =>
    selectIsSupplierDelivery(state, document),
  );

  const openConversion = useAsyncAction(async options => {
    const convert = needsCustomer ? invoiceSupplierDelivery : convertDocument;
    const documentId = await dispatch(
      convert({ documentId: document.id, ...options }),
    );
    navigation.push('Document', { documentId });
  });

  return {
    optionalItems,
    needsCustomer,
    hasQuestions: !positions || needsCustomer || optionalItems.length > 0,
    openConversion,
  };
};
