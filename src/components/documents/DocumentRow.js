import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '../../context/FormatContext';
import {
  findFailedDelivery,
  formatDaysLate,
  getStatusBadge,
} from '../../features/documents/documentStatus';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { useRecord, useSyncState } from '../../features/records/recordsHooks';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';
import { useDocumentAmount } from './useDocumentAmount';

const FAILED_DELIVERY_BADGE = { label: 'Not delivered', tone: 'danger' };

/** Opens the document unless `onPress` is given. */
export const DocumentRow = memo(({ document, onPress }) => {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const amount = useDocumentAmount(document);
  const contact = useRecord('contact', document.contactId);
  const syncState = useSyncState(document.id);
  const { icon, label } = DOCUMENT_TYPES[document.type];
  const isUndelivered =
    document.status === 'final' && findFailedDelivery(document);
  const openDocument = () =>
    navigation.navigate('Document', { documentId: document.id });

  return (
    <ListRow
      icon={icon}
      title={contact?.name ?? 'No contact'}
      subtitle={joinDetails([
        document.number ?? label,
        formatDaysLate(document, getToday()) ??
          formatRelativeDate(document.date),
      ])}
      amount={amount}
      badge={isUndelivered ? FAILED_DELIVERY_BADGE : getStatusBadge(document)}
      syncState={syncState}
      onPress={onPress ?? openDocument}
    />
  );
});
