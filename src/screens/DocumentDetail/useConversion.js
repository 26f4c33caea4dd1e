import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import {
  convertDocument,
  invoiceSupplierDelivery,
} from '../../features/documents/conversionThunks';
import { isOptionalItem } from '../../features/positions/positionKinds';
import {
  useDocumentPositions,
  useRecord,
} from '../../features/records/recordsHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const useConversion = document => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const positions = useDocumentPositions(document.id);
  const source = useRecord('document', document.sourceDocId);
  const optionalItems =
    document.type === 'inquiry' ? [] : (positions ?? []).filter(isOptionalItem);
  // The delivery note of a purchase order is addressed to the supplier.
  const needsCustomer = source?.type === 'purchaseOrder';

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
