import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceChips, Notice, Text } from '../../../components/common';
import { FormDateField } from '../../../components/forms';
import { useCompany } from '../../../features/company/companyHooks';
import { useToday } from '../../../hooks/useToday';
import { addDays, getPeriodStart, isValidDate } from '../../../utils/dates';

const PRESET_UNITS = ['month', 'quarter', 'year'];

/** Offers each date once: in January, last month, quarter and year all end on the same day. */
const listPresets = today => {
  const labelsByDate = new Map(
    PRESET_UNITS.map(unit => [
      addDays(getPeriodStart(today, unit), -1),
      `End of last ${unit}`,
    ]),
  );
  return [...labelsByDate].map(([value, label]) => ({ value, label }));
};

const LockDateFields = () => {
  const today = useToday();
  const savedDate = useCompany().lockDate;
  const { setValue } = useFormContext();
  const lockDate = useWatch({ name: 'lockDate' });
  const isReopening =
    Boolean(savedDate) &&
    (!lockDate || (isValidDate(lockDate) && lockDate < savedDate));

  return (
    <>
      <Text color="textSecondary">
        Lock a period once its VAT return is filed. Nothing is booked on or
        before the lock date: a late payment, bill or correction goes to the
        first open day.
      </Text>
      <FormDateField
        name="lockDate"
        label="Locked up to"
        maxDate={addDays(today, -1)}
      />
      <ChoiceChips
        wrap
        label="Usual lock dates"
        options={[...listPresets(today), { value: null, label: 'No lock' }]}
        value={lockDate}
        onChange={date =>
          setValue('lockDate', date, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      {isReopening && (
        <Notice
          tone="warning"
          message="This reopens a locked period. Figures that you’ve already reported could change."
        />
      )}
    </>
  );
};

export const lockDateSection = {
  title: 'Lock date',
  icon: 'lock',
  Fields: LockDateFields,
  summarize: ({ lockDate }, { formatDate }) =>
    lockDate ? `Locked up to ${formatDate(lockDate)}` : 'All periods are open',
  toFormValues: ({ lockDate }) => ({ lockDate }),
};
