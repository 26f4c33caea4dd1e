import { useForm } from 'react-hook-form';
import { FormDecimalField, FormSheet } from '../../../components/forms';

export const QuantitySheet = ({ item, qty, label, hint, onSave, onClose }) => {
  const form = useForm({ defaultValues: { qty } });
  return (
    <FormSheet
      form={form}
      title={item.text}
      submitLabel="Use quantity"
      onSubmit={values => onSave(values.qty || '0')}
      onClose={onClose}
    >
      <FormDecimalField
        name="qty"
        label={label}
        hint={hint}
        suffix={item.unit}
        allowNegative={Number(item.qty) < 0}
        autoFocus
      />
    </FormSheet>
  );
};
