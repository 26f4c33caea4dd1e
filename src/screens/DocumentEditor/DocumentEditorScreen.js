import { useCallback, useMemo, useState } from 'react';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  Stack,
} from '../../components/common';
import { PositionList } from '../../components/positions/PositionList';
import { useCollapsedGroups } from '../../components/positions/useCollapsedGroups';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useDraftEditor } from '../../features/documents/useDraftEditor';
import { buildOutline } from '../../features/positions/outline';
import { EditorBottomBar } from './components/EditorBottomBar';
import { EditorFooter } from './components/EditorFooter';
import { EditorTopBar } from './components/EditorTopBar';
import { HeaderCard } from './components/HeaderCard';
import { EDITOR_SHEETS } from './sheets/editorSheets';
import { usePositionActions } from './usePositionActions';

export const DocumentEditorScreen = ({ document }) => {
  const draftEditor = useDraftEditor(document.id);
  const { positions } = draftEditor;
  const rows = useMemo(() => buildOutline(positions ?? []), [positions]);
  const collapsedGroups = useCollapsedGroups();
  const positionActions = usePositionActions(draftEditor, collapsedGroups);
  const [sheet, setSheet] = useState(null);

  const openSheet = useCallback((name, props) => setSheet({ name, props }), []);
  const editPosition = useCallback(
    position => openSheet('position', { position }),
    [openSheet],
  );
  const openPositionMenu = useCallback(
    position => openSheet('positionMenu', { position }),
    [openSheet],
  );
  // A sheet may open its successor before it closes itself.
  const closeSheet = () =>
    setSheet(current => (current === sheet ? null : current));

  const editor = {
    document,
    rows,
    openSheet,
    editPosition,
    ...draftEditor,
    ...positionActions,
  };
  const ActiveSheet = sheet && EDITOR_SHEETS[sheet.name];

  if (!positions) {
    return (
      <Screen topBar={<EditorTopBar editor={editor} />}>
        <ListSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      topBar={<EditorTopBar editor={editor} />}
      bottomBar={
        <EditorBottomBar
          document={document}
          onFinalize={() => openSheet('finalize')}
        />
      }
    >
      <PositionList
        rows={rows}
        collapsedGroups={collapsedGroups}
        onEdit={editPosition}
        onOpenMenu={openPositionMenu}
        header={
          <Stack gap="md">
            <RejectionNotice recordId={document.id} />
            <HeaderCard
              document={document}
              onPress={() => openSheet('header')}
            />
          </Stack>
        }
        empty={
          <EmptyState
            compact
            illustration="documents"
            title="No lines yet"
            message="Add work and materials from your catalog, or type your own."
          />
        }
        footer={<EditorFooter editor={editor} />}
      />
      {ActiveSheet && (
        <ActiveSheet {...sheet.props} editor={editor} onClose={closeSheet} />
      )}
    </Screen>
  );
};
