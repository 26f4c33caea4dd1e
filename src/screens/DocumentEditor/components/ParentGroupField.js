import { FormSelectField } from '../../../components/forms';
import { useGroupOptions } from '../useGroupOptions';

/** Selects `parentId`. Hidden if no group can contain `position`. */
export const ParentGroupField = ({ editor, position }) => {
  const options = useGroupOptions(editor.rows, position.id);
  if (options.length === 0) {
    return null;
  }
  return (
    <FormSelectField
      name="parentId"
      label="In group"
      placeholder="No group"
      clearLabel="No group"
      options={options}
    />
  );
};
