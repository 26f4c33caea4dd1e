import moment from 'moment';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../context/FormatContext';
import { formatHours } from '../../features/time/timeEntryRules';
import { toLocalDate, toLocalTime } from '../../utils/dates';
import { Notice } from '../common';
import { FieldRow, FormDateField, FormSheet, FormTimeField } from '../forms';

const toTimestamp = ({ date, time }) =>
  moment(`${date} ${time}`, 'YYYY-MM-DD HH:mm', true).valueOf();

/** Asks when the work of an overlong `interval` ended. `onSubmit` receives that timestamp. */
export const TimerEndSheet = ({ interval, onSubmit, onClose }) => {
  const { formatDate } = useFormat();
  const { startedAt, endedAt } = interval;
  const form = useForm({
    defaultValues: { date: toLocalDate(startedAt), time: '' },
  });
  const hours = formatHours(moment(endedAt).diff(startedAt, 'minutes'));

  const formatTimestamp = timestamp =>
    `${formatDate(toLocalDate(timestamp))}, ${toLocalTime(timestamp)}`;

  const validateEnd = (_time, values) => {
    const timestamp = toTimestamp(values);
    if (timestamp <= startedAt) {
      return `Enter an end after ${formatTimestamp(startedAt)}.`;
    }
    return timestamp > endedAt
      ? `Enter an end up to ${formatTimestamp(endedAt)}.`
      : undefined;
  };

  return (
    <FormSheet
      form={form}
      title="When did you finish?"
      onSubmit={values => onSubmit(toTimestamp(values))}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        message={`The timer ran for ${hours} without a break, from ${formatTimestamp(startedAt)}.`}
      />
      <FieldRow>
        <FormTimeField
          name="time"
          label="End"
          required="Enter the end."
          rules={{ validate: validateEnd }}
        />
        <FormDateField
          name="date"
          label="Date"
          required="Enter a date."
          rules={{ deps: ['time'] }}
        />
      </FieldRow>
    </FormSheet>
  );
};
