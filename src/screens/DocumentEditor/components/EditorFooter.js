import { Card } from '../../../components/cards';
import { Icon, Row, Stack, Text } from '../../../components/common';
import { TotalsRows } from '../../../components/documents/TotalsRows';
import { findTrailingGroupId } from '../../../features/positions/outline';
import { AddButtons } from './AddButtons';
import { SourceChips } from './SourceChips';

const hasBreakdown = ({ fixedPrice, vatBreakdown, deductions }) =>
  fixedPrice !== null || vatBreakdown.length > 1 || deductions.length > 0;

export const EditorFooter = ({ editor }) => {
  const { document, positions, rows, showsPrices, isLongList } = editor;
  return (
    <Stack gap="sm">
      {!isLongList && <AddButtons editor={editor} />}
      <SourceChips
        editor={editor}
        parentId={findTrailingGroupId(rows)}
        treeParentId={null}
      />
      {showsPrices && hasBreakdown(document) && (
        <Card>
          <TotalsRows document={document} positions={positions} />
        </Card>
      )}
      {rows.length > 0 && (
        <Row gap="xs" justify="center" wrap>
          <Icon name="drag-indicator" size={18} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            Drag to move a row, tap for more
          </Text>
        </Row>
      )}
    </Stack>
  );
};
