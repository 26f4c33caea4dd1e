import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../context/FormatContext';
import { getStatusBadge } from '../../features/documents/documentStatus';
import {
  DOCUMENT_TYPES,
  getDocumentTitle,
} from '../../features/documents/documentTypes';
import { useSyncState } from '../../features/records/recordsHooks';
import { toDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';
import { useDocumentAmount } from '../documents/useDocumentAmount';

/** An open item shows its balance and due date, so that the rows add up to what the contact owes. */
export const ContactDocumentRow = ({ document }) => {
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormat();
  const syncState = useSyncState(document.id);
  const total = useDocumentAmount(document);
  const isOpenItem = toDecimal(document.balance).gt(0);
  const dateText =
    isOpenItem && document.dueDate
      ? `Due ${formatShortDate(document.dueDate)}`
      : formatShortDate(document.date);

  return (
    <ListRow
      icon={DOCUMENT_TYPES[document.type].icon}
      title={getDocumentTitle(document)}
      subtitle={joinDetails([dateText, document.subject])}
      amount={isOpenItem ? formatMoney(document.balance) : total}
      badge={getStatusBadge(document)}
      syncState={syncState}
      onPress={() => navigation.push('Document', { documentId: document.id })}
    />
  );
};
