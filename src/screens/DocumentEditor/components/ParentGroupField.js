import { useMemo } from 'react';
import { FormSelectField } from '../../../components/forms';
import { isGroup } from '../../../features/positions/positionKinds';
import { collectSubtreeIds } from '../../../features/positions/positionTree';

export const formatGroupLabel = row =>
  `${row.number} ${row.position.text ?? ''}`;

/** Selects `parentId` among the groups outside the subtree of `position`. Hidden if there are none. */
export const ParentGroupField = ({ editor: { rows, positions }, position }) => {
  const options = useMemo(() => {
    const subtreeIds = collectSubtreeIds(positions, position.id);
    return rows
      .filter(row => isGroup(row.position) && !subtreeIds.has(row.position.id))
      .map(row => ({ value: row.position.id, label: formatGroupLabel(row) }));
  }, [rows, positions, position.id]);

  if (options.length === 0) {
    return null;
  }
  return (
    <FormSelectField
      name="parentId"
      label="In group"
      clearLabel="No group"
      options={options}
    />
  );
};
