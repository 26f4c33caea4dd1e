import { useNavigation } from '@react-navigation/native';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';

/** A menu action, or a falsy value while the document is unknown. */
export const useOpenDocumentAction = documentId => {
  const navigation = useNavigation();
  const document = useRecord('document', documentId);
  return (
    document && {
      icon: DOCUMENT_TYPES[document.type].icon,
      label: `Open ${getTypeNoun(document.type)}`,
      onPress: () => navigation.push('Document', { documentId }),
    }
  );
};
