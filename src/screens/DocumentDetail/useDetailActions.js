import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { useSaveAsSample } from '../../components/samples/useSaveAsSample';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../features/documents/documentTypes';
import { findNextStep } from '../../features/documents/nextStep';
import { useToday } from '../../hooks/useToday';
import { useFileActions } from './useFileActions';
import { useFlowActions } from './useFlowActions';

const MAX_QUICK_ACTION_COUNT = 4;

const getConvertLabel = type =>
  type === 'order'
    ? 'Invoice or deliver'
    : `Convert to ${DOCUMENT_TYPES[type].conversionTargets.map(getTypeNoun).join(' or ')}`;

/** Distributes the actions of a locked document over the bottom bar, the quick actions and the menu. */
export const useDetailActions = (
  document,
  { documents, receivable, openSheet },
) => {
  const { preview, share, copy, exportJson, archive, openContact } =
    useDocumentActions(document);
  const flow = useFlowActions(document, { documents, openSheet });
  const fileActions = useFileActions(document, openSheet);
  const saveAsSample = useSaveAsSample(document);
  const today = useToday();
  const { type } = document;
  const disabled = !document.finalizedAt;
  const remind = receivable.dueReminderAction && {
    ...receivable.dueReminderAction,
    label: 'Remind',
    tone: 'danger',
  };

  if (document.isOpening) {
    return {
      primaryAction: receivable.primaryAction,
      quickActions: remind ? [remind, openContact] : [],
      menuActions: [...receivable.menuActions, openContact, archive],
    };
  }

  const send = {
    icon: 'send',
    label: 'Send',
    disabled,
    onPress: () => openSheet('send'),
  };
  const nextSteps = {
    send: { ...send, label: `Send ${getTypeNoun(type)}` },
    sign: flow.sign,
    convert: { ...flow.convert, label: getConvertLabel(type) },
  };
  const copyAction = type !== 'reminder' && copy;

  return {
    primaryAction:
      receivable.primaryAction ??
      nextSteps[findNextStep(document, documents, today)],
    shareAction: { ...share, disabled },
    quickActions: [
      preview,
      send,
      remind,
      flow.sign && { ...flow.sign, label: 'Sign' },
      flow.materials && { ...flow.materials, label: 'Materials' },
      flow.convert,
      flow.credit,
      copyAction,
      archive,
    ]
      .filter(Boolean)
      .slice(0, MAX_QUICK_ACTION_COUNT),
    menuActions: [
      ...receivable.menuActions,
      ...flow.decisions,
      ...fileActions,
      flow.materials,
      flow.quantities,
      flow.projectAccounting,
      flow.bill,
      flow.journal,
      openContact,
      copyAction,
      saveAsSample,
      type !== 'reminder' && exportJson,
      archive,
    ],
  };
};
