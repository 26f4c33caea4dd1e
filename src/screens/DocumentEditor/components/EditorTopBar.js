import { IconButton, TopBar } from '../../../components/common';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { ActionMenu } from '../../../components/modals';
import { getDocumentTitle } from '../../../features/documents/documentTypes';
import { useSyncState } from '../../../features/records/recordsHooks';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';
import { useEditorMenu } from '../useEditorMenu';

const useSaveStateLabel = documentId => {
  const syncState = useSyncState(documentId);
  const isOnline = useIsOnline();
  const isLocalOnly =
    syncState === 'rejected' || (syncState === 'pending' && !isOnline);
  return isLocalOnly ? 'on this phone' : 'saved';
};

export const EditorTopBar = ({ editor }) => {
  const { document, lastEdit, undoEdit } = editor;
  const menuActions = useEditorMenu(editor);
  const actions = useDocumentActions(document);
  const saveStateLabel = useSaveStateLabel(document.id);
  const menu = useDisclosure();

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
        actions={menuActions}
      />
    </>
  );
};
