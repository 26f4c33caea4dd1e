import { Card } from '../../../components/cards';
import { Button, Row, Stack } from '../../../components/common';
import { TotalsRows } from '../../../components/documents/TotalsRows';
import { findTrailingGroupId } from '../../../features/positions/outline';
import {
  buildGroup,
  buildTextLine,
} from '../../../features/positions/positionBuilders';

export const EditorFooter = ({ editor }) => {
  const { document, rows, openSheet, editPosition } = editor;
  const parentId = findTrailingGroupId(rows);
  const hasBreakdown =
    document.fixedPrice !== null || document.vatBreakdown.length > 1;

  return (
    <Stack gap="sm">
      <Row gap="sm" fill>
        <Button
          variant="outline"
          icon="add"
          title="Add line"
          onPress={() => openSheet('lineSource', { parentId })}
        />
        <Button
          variant="outline"
          icon="create-new-folder"
          title="Add group"
          onPress={() => editPosition(buildGroup())}
        />
      </Row>
      <Button
        variant="text"
        icon="notes"
        title="Add text"
        onPress={() => editPosition(buildTextLine({ parentId }))}
      />
      {hasBreakdown && (
        <Card>
          <TotalsRows document={document} />
        </Card>
      )}
    </Stack>
  );
};
