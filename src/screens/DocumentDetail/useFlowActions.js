import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../context/DialogContext';
import { findConversionError } from '../../features/documents/billingChecks';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { useOfferDecision } from './useOfferDecision';

const isPosted = ({ type, finalizedAt, grossTotal }) =>
  Boolean(finalizedAt) &&
  Number(grossTotal) > 0 &&
  (DOCUMENT_TYPES[type].isInvoice || ['creditNote', 'reminder'].includes(type));

/** The actions that depend on the type of a locked document. One that does not apply is falsy. */
export const useFlowActions = (document, { documents, openSheet }) => {
  const navigation = useNavigation();
  const dialog = useDialog();
  const decisions = useOfferDecision(document);
  const { id: documentId, type, acceptedAt, declinedAt } = document;
  const { conversionTargets, isInvoice, isSignable } = DOCUMENT_TYPES[type];

  const openCredit = () => {
    const message = findConversionError(document, 'creditNote', documents);
    if (message) {
      dialog.alert({ title: 'This invoice can’t be credited', message });
    } else {
      navigation.push('PartialConversion', { documentId });
    }
  };

  return {
    convert: !isInvoice &&
      conversionTargets.length > 0 && {
        icon: 'swap-horiz',
        label: 'Convert',
        onPress: () => openSheet('convert'),
      },
    credit: isInvoice &&
      !document.cancelledAt && {
        icon: 'undo',
        label: 'Credit note',
        onPress: openCredit,
      },
    sign: isSignable && {
      icon: 'draw',
      label: 'Get signature',
      onPress: () => navigation.push('Signature', { documentId }),
    },
    materials: type === 'order' && {
      icon: 'inventory-2',
      label: 'Bill of materials',
      onPress: () => navigation.push('BillOfMaterials', { documentId }),
    },
    quantities: ['offer', 'order'].includes(type) && {
      icon: 'format-list-numbered',
      label: 'Bill of quantities',
      onPress: () => openSheet('billOfQuantities'),
    },
    projectAccounting: type === 'order' && {
      icon: 'insights',
      label: 'Project accounting',
      onPress: () =>
        navigation.push('ProjectAccounting', { orderId: documentId }),
    },
    bill: type === 'purchaseOrder' && {
      icon: 'receipt-long',
      label: 'Enter supplier’s bill',
      onPress: () =>
        navigation.push('BillEdit', { purchaseOrderId: documentId }),
    },
    journal: isPosted(document) && {
      icon: 'menu-book',
      label: 'Journal entries',
      onPress: () => navigation.push('JournalEntries', { documentId }),
    },
    decisions:
      type === 'offer'
        ? [
            !acceptedAt && decisions.accept,
            !declinedAt && decisions.decline,
            Boolean(acceptedAt || declinedAt) && decisions.reopen,
          ]
        : [],
  };
};
