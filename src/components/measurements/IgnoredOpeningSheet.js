import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useCompany } from '../../features/company/companyHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { toDecimal } from '../../utils/decimal';
import { FormDecimalField, FormSheet } from '../forms';

export const useIgnoredOpeningDescription = () => {
  const { formatQuantity } = useFormat();
  const { ignoredOpeningArea } = useCompany();
  return toDecimal(ignoredOpeningArea).gt(0)
    ? `Openings up to ${formatQuantity(ignoredOpeningArea, 'm²')} aren’t deducted`
    : 'Every opening is deducted';
};

export const IgnoredOpeningSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { id, ignoredOpeningArea } = useCompany();
  const form = useForm({ defaultValues: { ignoredOpeningArea } });

  const saveSetting = async values => {
    const changes = { ignoredOpeningArea: values.ignoredOpeningArea || '0' };
    await dispatch(saveRecord({ entityType: 'company', id, changes }));
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Small openings"
      subtitle="For your whole company"
      submitLabel="Save size"
      onSubmit={saveSetting}
      onClose={onClose}
    >
      <FormDecimalField
        name="ignoredOpeningArea"
        label="Don’t deduct openings up to"
        suffix="m²"
        hint="Painters often use 2.5 m². With 0, every opening is deducted. Saved measurements keep their result until you save them again."
      />
    </FormSheet>
  );
};
