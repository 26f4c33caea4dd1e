import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../context/FormatContext';
import { getStatusBadge } from '../../features/documents/documentStatus';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';
import { useDocumentAmount } from './useDocumentAmount';

export const LinkedDocumentRow = ({ document, relation }) => {
  const navigation = useNavigation();
  const { formatShortDate } = useFormat();
  const amount = useDocumentAmount(document);
  const { id, type, number, date } = document;
  const { icon, label } = DOCUMENT_TYPES[type];
  const badge = getStatusBadge(document);
  const openDocument = () => navigation.push('Document', { documentId: id });

  return relation === 'source' ? (
    <ListRow
      icon="link"
      title={['From', getTypeNoun(type), number].filter(Boolean).join(' ')}
      subtitle={joinDetails([formatShortDate(date), badge.label.toLowerCase()])}
      chevron
      onPress={openDocument}
    />
  ) : (
    <ListRow
      icon={icon}
      title={type === 'reminder' ? `${label} ${document.dunningLevel}` : label}
      subtitle={joinDetails([number, formatShortDate(date)])}
      amount={amount}
      badge={badge}
      onPress={openDocument}
    />
  );
};
