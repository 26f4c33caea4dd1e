import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../../components/modals';
import {
  findConversionError,
  findDuplicateWarning,
} from '../../../features/documents/billingChecks';
import { useJobDocuments } from '../../../features/documents/documentsHooks';
import {
  DOCUMENT_TYPES,
  getDocumentTitle,
} from '../../../features/documents/documentTypes';
import { useConversion } from '../useConversion';

/** Targets whose lines are chosen on a screen of their own. */
const CONVERSION_ROUTES = {
  partialInvoice: 'PartialConversion',
  purchaseOrder: 'BillOfMaterials',
};

/** Converts at once, unless there is something to ask first. */
export const ConvertMenu = ({ document, openSheet, onClose }) => {
  const navigation = useNavigation();
  const documents = useJobDocuments(document.id);
  const { hasQuestions, openConversion } = useConversion(document);

  const selectType = type => {
    if (CONVERSION_ROUTES[type]) {
      navigation.push(CONVERSION_ROUTES[type], { documentId: document.id });
    } else if (
      hasQuestions ||
      findDuplicateWarning(document, type, documents)
    ) {
      openSheet('conversionQuestions', { type });
    } else {
      openConversion({ type });
    }
  };

  const { conversionTargets } = DOCUMENT_TYPES[document.type];
  const findError = type => findConversionError(document, type, documents);
  const errorMessage = conversionTargets.map(findError).find(Boolean);
  const actions = conversionTargets
    .filter(type => !findError(type))
    .map(type => {
      const { icon, label, description } = DOCUMENT_TYPES[type];
      return {
        icon,
        label,
        subtitle: description,
        onPress: () => selectType(type),
      };
    });

  return (
    <ActionMenu
      title="Convert to"
      subtitle={
        errorMessage ?? `A new draft from ${getDocumentTitle(document)}`
      }
      actions={actions}
      onClose={onClose}
    />
  );
};
