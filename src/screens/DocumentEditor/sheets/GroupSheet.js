import { useController, useForm } from 'react-hook-form';
import { SegmentedControl } from '../../../components/common';
import { FormSheet, FormTextField } from '../../../components/forms';
import { GROUP_KIND_LABELS } from '../../../features/positions/positionKinds';
import { ParentGroupField } from '../components/ParentGroupField';

const KIND_OPTIONS = Object.entries(GROUP_KIND_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export const GroupSheet = ({
  editor,
  position,
  isNew,
  submitLabel,
  onSave,
  onClose,
}) => {
  const { kind, text = '', parentId = null } = position;
  const form = useForm({ defaultValues: { kind, text, parentId } });
  const { field: kindField } = useController({
    control: form.control,
    name: 'kind',
  });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'New group' : 'Edit group'}
      submitLabel={submitLabel}
      onSubmit={values => onSave({ ...position, ...values })}
      onClose={onClose}
    >
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        name="text"
        label="Name"
        placeholder="Such as Ground floor"
        required="Enter a name."
        autoFocus={isNew}
      />
      <ParentGroupField editor={editor} position={position} />
    </FormSheet>
  );
};
