import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '../../../components/forms';
import { ParentGroupField } from '../components/ParentGroupField';

export const TextLineSheet = ({
  editor,
  position,
  isNew,
  submitLabel,
  onSave,
  onClose,
}) => {
  const { text = '', parentId = null } = position;
  const form = useForm({ defaultValues: { text, parentId } });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'New text' : 'Edit text'}
      subtitle="Prints between the lines, without a price"
      submitLabel={submitLabel}
      onSubmit={values => onSave({ ...position, ...values })}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label="Text"
        required="Enter the text."
        multiline
        autoFocus={isNew}
      />
      <ParentGroupField editor={editor} position={position} />
    </FormSheet>
  );
};
