import { useSelector } from 'react-redux';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { acceptsPayments } from '../../features/documents/balance';
import { selectFollowUpDocuments } from '../../features/documents/documentsSelectors';
import { findNextStep } from '../../features/documents/documentStatus';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';

/** Distributes the actions of a locked document over the bottom bar, the quick actions and the menu. */
export const useDetailActions = (document, openSheet) => {
  const { preview, share, copy, archive, openContact } =
    useDocumentActions(document);
  const hasFollowUp = useSelector(
    state => selectFollowUpDocuments(state, document.id).length > 0,
  );
  const { conversionTargets, isCreatable } = DOCUMENT_TYPES[document.type];
  const disabled = !document.finalizedAt;

  const send = {
    icon: 'send',
    label: 'Send',
    disabled,
    onPress: () => openSheet('send'),
  };
  const convert = {
    icon: 'swap-horiz',
    label: 'Convert',
    disabled,
    onPress: () => openSheet('convert'),
  };
  const recordPayment = {
    icon: 'payments',
    label: 'Record payment',
    onPress: () => openSheet('payment'),
  };
  const primaryActions = {
    recordPayment,
    send: { ...send, label: `Send ${getTypeNoun(document.type)}` },
    convert: {
      ...convert,
      label: `Convert to ${conversionTargets.map(getTypeNoun).join(' or ')}`,
    },
  };

  return {
    primaryAction: primaryActions[findNextStep(document, { hasFollowUp })],
    shareAction: { ...share, disabled },
    quickActions: [
      preview,
      send,
      isCreatable && copy,
      conversionTargets.length > 0 ? convert : archive,
    ].filter(Boolean),
    menuActions: [
      openContact,
      acceptsPayments(document) && recordPayment,
      isCreatable && copy,
      archive,
    ],
  };
};
