import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '../../../components/forms';
import { pickChangedFields } from '../../../utils/recordFields';
import { REPAIR_FIELDS } from '../components/RepairCard';

export const RepairSheet = ({
  editor: { document, applyChanges },
  focusedField,
  onClose,
}) => {
  const { fault, workDone } = document;
  const form = useForm({ defaultValues: { fault, workDone } });

  const saveDetails = async values => {
    await applyChanges(pickChangedFields(form.formState.defaultValues, values));
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Repair"
      onSubmit={saveDetails}
      onClose={onClose}
    >
      {REPAIR_FIELDS.map(({ name, label, placeholder }) => (
        <FormTextField
          key={name}
          multiline
          name={name}
          label={label}
          placeholder={placeholder}
          autoFocus={name === focusedField}
        />
      ))}
    </FormSheet>
  );
};
