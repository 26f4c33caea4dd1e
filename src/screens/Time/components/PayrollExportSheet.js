import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { AmountRow } from '../../../components/cards';
import { Chip, ChipRow, Notice } from '../../../components/common';
import {
  FieldRow,
  FormDateField,
  FormSelectField,
  FormSheet,
} from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { formatHours, sumMinutes } from '../../../features/time/timeEntryRules';
import {
  DAYS_PER_WEEK,
  listWeekDates,
  matchesFilter,
} from '../../../features/time/timeList';
import {
  selectSortedEntries,
  selectUsedValues,
} from '../../../features/time/timeSelectors';
import { sharePayrollCsv } from '../../../features/time/timeThunks';
import {
  addDays,
  getPeriodEnd,
  getPeriodStart,
  getToday,
} from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

const listPeriods = (today, firstWeekday) => {
  const buildMonth = date => ({
    startDate: getPeriodStart(date, 'month'),
    endDate: getPeriodEnd(date, 'month'),
  });
  const buildWeek = date => {
    const weekDates = listWeekDates(date, firstWeekday);
    return { startDate: weekDates[0], endDate: weekDates.at(-1) };
  };
  return {
    'This month': buildMonth(today),
    'Last month': buildMonth(addDays(getPeriodStart(today, 'month'), -1)),
    'This week': buildWeek(today),
    'Last week': buildWeek(addDays(today, -DAYS_PER_WEEK)),
  };
};

const validateEndDate = (endDate, { startDate }) =>
  endDate < startDate ? 'This can’t be before the start.' : undefined;

export const PayrollExportSheet = ({ worker, onClose }) => {
  const dispatch = useDispatch();
  const { firstWeekday } = useFormat();
  const isOnline = useIsOnline();
  const workers = useSelector(state => selectUsedValues(state, 'worker'));
  const periods = listPeriods(getToday(), firstWeekday);
  const form = useForm({ defaultValues: { ...periods['This month'], worker } });
  const values = useWatch({ control: form.control });
  const entries = useSelector(selectSortedEntries).filter(
    entry =>
      entry.date >= values.startDate &&
      entry.date <= values.endDate &&
      matchesFilter(entry, values),
  );

  const shareCsv = async submitted => {
    await dispatch(sharePayrollCsv(submitted));
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Export for payroll"
      subtitle="A CSV file with one row for each entry"
      submitLabel="Share CSV"
      submitDisabled={!isOnline}
      summary={
        <AmountRow
          large
          label={formatCount(entries.length, 'entry', 'entries')}
          amount={formatHours(sumMinutes(entries))}
        />
      }
      onSubmit={shareCsv}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice tone="warning" message="Exporting needs a connection." />
      )}
      <ChipRow>
        {Object.entries(periods).map(([label, period]) => (
          <Chip
            key={label}
            label={label}
            selected={
              period.startDate === values.startDate &&
              period.endDate === values.endDate
            }
            onPress={() => form.reset({ ...values, ...period })}
          />
        ))}
      </ChipRow>
      <FieldRow>
        <FormDateField name="startDate" label="From" required="Enter a date." />
        <FormDateField
          name="endDate"
          label="To"
          required="Enter a date."
          rules={{ validate: validateEndDate }}
        />
      </FieldRow>
      {workers.length > 0 && (
        <FormSelectField
          name="worker"
          label="Worker"
          clearLabel="Everyone"
          options={workers.map(name => ({ value: name, label: name }))}
        />
      )}
    </FormSheet>
  );
};
