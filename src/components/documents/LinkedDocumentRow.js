import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../context/FormatContext';
import { getStatusBadge } from '../../features/documents/documentStatus';
import { getTypeNoun } from '../../features/documents/documentTypes';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';

const RELATION_PREFIXES = { source: 'From', followUp: 'Became' };

export const LinkedDocumentRow = ({ document, relation }) => {
  const navigation = useNavigation();
  const { formatShortDate } = useFormat();
  return (
    <ListRow
      icon="link"
      title={[
        RELATION_PREFIXES[relation],
        getTypeNoun(document.type),
        document.number,
      ]
        .filter(Boolean)
        .join(' ')}
      subtitle={joinDetails([
        formatShortDate(document.date),
        getStatusBadge(document).label.toLowerCase(),
      ])}
      chevron
      onPress={() => navigation.push('Document', { documentId: document.id })}
    />
  );
};
