import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { IconButton, TopBar } from '../../../components/common';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { ActionMenu } from '../../../components/modals';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { getDocumentTitle } from '../../../features/documents/documentTypes';
import { useSyncState } from '../../../features/records/recordsHooks';
import { deleteRecord } from '../../../features/records/recordsThunks';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';

const useSaveStateLabel = documentId => {
  const syncState = useSyncState(documentId);
  const isOnline = useIsOnline();
  const isLocalOnly =
    syncState === 'rejected' || (syncState === 'pending' && !isOnline);
  return isLocalOnly ? 'on this phone' : 'saved';
};

export const EditorTopBar = ({ editor }) => {
  const { document, lastEdit, undoEdit } = editor;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const actions = useDocumentActions(document);
  const saveStateLabel = useSaveStateLabel(document.id);
  const menu = useDisclosure();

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

  return (
    <>
      <TopBar
        title={getDocumentTitle(document)}
        subtitle={joinDetails([
          document.archivedAt ? 'Archived draft' : 'Draft',
          saveStateLabel,
        ])}
        actions={
          <>
            <IconButton
              icon="undo"
              label="Undo last change"
              disabled={!lastEdit}
              onPress={() => undoEdit(lastEdit)}
            />
            <IconButton {...actions.preview} icon="visibility" />
            <IconButton
              icon="more-vert"
              label="More actions"
              onPress={menu.open}
            />
          </>
        }
      />
      <ActionMenu
        visible={menu.visible}
        onClose={menu.close}
        title={getDocumentTitle(document)}
        actions={[
          actions.openContact,
          actions.copy,
          actions.archive,
          {
            icon: 'delete',
            label: 'Delete draft',
            destructive: true,
            onPress: deleteDraft,
          },
        ]}
      />
    </>
  );
};
