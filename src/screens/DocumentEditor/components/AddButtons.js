import { Button, Row } from '../../../components/common';
import { findTrailingGroupId } from '../../../features/positions/outline';
import { buildGroup } from '../../../features/positions/positionBuilders';
import { isGroup } from '../../../features/positions/positionKinds';

/** Builds a top-level group of the same kind as the previous one. */
const buildNextGroup = rows => {
  const previous = rows.findLast(
    row => row.depth === 0 && isGroup(row.position),
  );
  return buildGroup(previous && { kind: previous.position.kind });
};

export const AddButtons = ({
  editor: { document, rows, openSheet, editPosition },
  size,
}) => {
  const parentId = findTrailingGroupId(rows);
  const isHourlyReport = document.type === 'hourlyReport';
  const buttonProps = { variant: 'outline', size };

  return (
    <Row gap="sm" fill>
      {isHourlyReport && (
        <Button
          {...buttonProps}
          icon="schedule"
          title="Add time"
          onPress={() => openSheet('time', { parentId })}
        />
      )}
      <Button
        {...buttonProps}
        icon="add"
        title="Add line"
        onPress={() => openSheet('lineSource', { parentId })}
      />
      {!isHourlyReport && (
        <Button
          {...buttonProps}
          icon="create-new-folder"
          title="Add group"
          onPress={() => editPosition(buildNextGroup(rows))}
        />
      )}
    </Row>
  );
};
