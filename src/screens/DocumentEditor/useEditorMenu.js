import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { useCurrentPricesPrompt } from '../../components/positions/useCurrentPricesPrompt';
import { useSaveAsSample } from '../../components/samples/useSaveAsSample';
import { BID_ACTION } from '../../components/tenders/BidSheet';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { isGroup } from '../../features/positions/positionKinds';
import { deleteRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const buildCollapseAction = ({ positions = [], collapsedGroups }) => {
  const { collapsedIds, setCollapsedGroups } = collapsedGroups;
  const groupIds = positions.filter(isGroup).map(({ id }) => id);
  if (groupIds.length === 0) {
    return null;
  }
  return groupIds.some(id => collapsedIds.has(id))
    ? {
        icon: 'unfold-more',
        label: 'Expand all groups',
        onPress: () => setCollapsedGroups([]),
      }
    : {
        icon: 'unfold-less',
        label: 'Collapse all groups',
        onPress: () => setCollapsedGroups(groupIds),
      };
};

/** Returns the entries of the draft's "More actions" menu. */
export const useEditorMenu = editor => {
  const { document, behavior, positions, costs, applyChanges } = editor;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const actions = useDocumentActions(document);
  const saveAsSample = useSaveAsSample(document);
  const offerCurrentPrices = useCurrentPricesPrompt();
  const hasSalesLines = behavior.priceSide === 'sell' && document.itemCount > 0;

  // Every edit is already stored when it shows.
  const closeDraft = () => {
    navigation.goBack();
    showToast('Draft saved');
  };

  const updatePrices = useAsyncAction(async () => {
    const { current, changedCount, isDeclined } = await offerCurrentPrices(
      positions,
      document.contactId,
    );
    if (changedCount === 0) {
      showToast('No catalog price has changed. Prices you set are kept.');
    } else if (!isDeclined) {
      await applyChanges({ positions: current });
      showToast('Prices updated');
    }
  });

  const deleteDraft = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'The draft and all its lines are removed for good.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'document', id: document.id }));
      navigation.goBack();
      showToast('Draft deleted');
    }
  });

  return [
    { icon: 'check', label: 'Save and close', onPress: closeDraft },
    Boolean(document.tenderId) && {
      ...BID_ACTION,
      onPress: () => editor.openSheet('bid', { document }),
    },
    (hasSalesLines || costs) && {
      icon: costs ? 'visibility-off' : 'insights',
      label: costs ? 'Hide cost and margin' : 'Show cost and margin',
      onPress: editor.toggleMargin,
    },
    hasSalesLines && {
      icon: 'price-change',
      label: 'Update prices',
      onPress: updatePrices,
    },
    buildCollapseAction(editor),
    saveAsSample,
    hasSalesLines &&
      ['offer', 'order'].includes(document.type) && {
        icon: 'format-list-numbered',
        label: 'Bill of quantities',
        onPress: () => editor.openSheet('billOfQuantities', { document }),
      },
    actions.openContact,
    actions.copy,
    actions.exportJson,
    actions.archive,
    {
      icon: 'delete',
      label: 'Delete draft',
      destructive: true,
      onPress: deleteDraft,
    },
  ];
};
