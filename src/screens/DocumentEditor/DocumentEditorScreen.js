import { useCallback, useMemo, useState } from 'react';
import { ListSkeleton, Screen, Stack } from '../../components/common';
import { PositionList } from '../../components/positions/PositionList';
import { useCollapsedGroups } from '../../components/positions/useCollapsedGroups';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useHasPurchaseLines } from '../../features/documents/documentsHooks';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { useDraftEditor } from '../../features/documents/useDraftEditor';
import { calculateCosts } from '../../features/positions/costs';
import { buildOutline } from '../../features/positions/outline';
import { EditorBottomBar } from './components/EditorBottomBar';
import { EditorEmptyState } from './components/EditorEmptyState';
import { EditorFooter } from './components/EditorFooter';
import { EditorTopBar } from './components/EditorTopBar';
import { HeaderCard } from './components/HeaderCard';
import { RepairCard } from './components/RepairCard';
import { EDITOR_SHEETS } from './sheets/editorSheets';
import { useMeasurementParam } from './useMeasurementParam';
import { usePositionActions } from './usePositionActions';

// With more rows the list's end is off screen, so the add buttons move to the bottom bar.
const MAX_SHORT_LIST_LENGTH = 7;

export const DocumentEditorScreen = ({ document }) => {
  const behavior = DOCUMENT_TYPES[document.type];
  const hasPurchaseLines = useHasPurchaseLines(document);
  const draftEditor = useDraftEditor(document.id);
  const { positions } = draftEditor;
  const rows = useMemo(() => buildOutline(positions ?? []), [positions]);
  const collapsedGroups = useCollapsedGroups();
  const positionActions = usePositionActions(
    document,
    draftEditor,
    collapsedGroups,
  );
  const [sheet, setSheet] = useState(null);
  const [isMarginRequested, setIsMarginRequested] = useState(false);
  const showsMargin = isMarginRequested && behavior.priceSide === 'sell';
  const costs = useMemo(
    () =>
      showsMargin ? calculateCosts(rows, document.adjustmentNet) : undefined,
    [showsMargin, rows, document.adjustmentNet],
  );

  const openSheet = useCallback((name, props) => setSheet({ name, props }), []);
  useMeasurementParam(openSheet);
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
    behavior,
    hasPurchaseLines,
    showsPrices: behavior.priceSide !== null,
    rows,
    isLongList: rows.length > MAX_SHORT_LIST_LENGTH,
    collapsedGroups,
    costs,
    toggleMargin: () => setIsMarginRequested(!isMarginRequested),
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
      bottomBar={<EditorBottomBar editor={editor} />}
    >
      <PositionList
        rows={rows}
        collapsedGroups={collapsedGroups}
        showsPrices={editor.showsPrices}
        getRowCost={costs?.getRowCost}
        scrollRequest={editor.scrollRequest}
        onEdit={editPosition}
        onOpenMenu={openPositionMenu}
        onMove={editor.movePosition}
        header={
          <Stack gap="md">
            <RejectionNotice recordId={document.id} />
            <HeaderCard
              document={document}
              onPress={() => openSheet('header')}
            />
            {behavior.hasRepairDetails && (
              <RepairCard
                document={document}
                onPress={focusedField => openSheet('repair', { focusedField })}
              />
            )}
          </Stack>
        }
        empty={
          behavior.hasRepairDetails ? null : (
            <EditorEmptyState type={document.type} />
          )
        }
        footer={<EditorFooter editor={editor} />}
      />
      {ActiveSheet && (
        <ActiveSheet {...sheet.props} editor={editor} onClose={closeSheet} />
      )}
    </Screen>
  );
};
