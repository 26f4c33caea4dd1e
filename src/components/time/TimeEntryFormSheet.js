import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { deleteRecord } from '../../features/records/recordsThunks';
import {
  calculateMinutes,
  EMPTY_WORK_DETAILS,
  findOverlappingEntry,
  findTimeError,
  formatHours,
  formatTimeSpan,
} from '../../features/time/timeEntryRules';
import {
  selectDocumentsByEntryId,
  selectEntriesByDate,
} from '../../features/time/timeSelectors';
import {
  createTimeEntry,
  updateTimeEntry,
} from '../../features/time/timeThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getToday, isValidTime } from '../../utils/dates';
import { trimFields } from '../../utils/recordFields';
import { formatCount } from '../../utils/text';
import { AmountRow } from '../cards';
import { IconButton, Notice } from '../common';
import {
  FieldRow,
  FormDateField,
  FormIntegerField,
  FormSheet,
  FormTimeField,
} from '../forms';
import { WorkDetailFields } from './WorkDetailFields';

const toEntryFields = values => ({
  ...trimFields(values),
  breakMin: values.breakMin ?? 0,
});

const hasCompleteTimes = ({ start, end, breakMin }) =>
  isValidTime(start) && isValidTime(end) && Number.isInteger(breakMin);

const createTimeValidator = field => (_value, values) => {
  const fields = toEntryFields(values);
  const error = hasCompleteTimes(fields) ? findTimeError(fields) : null;
  return error?.field === field ? error.message : undefined;
};

/** The form's entry, or null while its times are incomplete or invalid. */
const useValidEntry = () => {
  const fields = toEntryFields(useWatch());
  return hasCompleteTimes(fields) && !findTimeError(fields) ? fields : null;
};

const WorkedTime = () => {
  const entry = useValidEntry();
  const minutes = entry ? calculateMinutes(entry) : 0;
  return (
    <AmountRow
      large
      label={entry ? `Worked · ${formatCount(minutes, 'minute')}` : 'Worked'}
      amount={entry ? formatHours(minutes) : '–'}
    />
  );
};

const OverlapNotice = () => {
  const entry = useValidEntry();
  const entriesByDate = useSelector(selectEntriesByDate);
  const other =
    entry && findOverlappingEntry(entry, entriesByDate.get(entry.date) ?? []);
  return other ? (
    <Notice
      tone="warning"
      message={`This overlaps the entry of ${formatTimeSpan(other)} on the same day.`}
    />
  ) : null;
};

const DocumentNotice = ({ entryId }) => {
  const document = useSelector(selectDocumentsByEntryId).get(entryId);
  return document ? (
    <Notice
      tone="info"
      message={`This time is on ${document.number ?? 'a draft'}. Changing it here doesn’t change the hours there.`}
    />
  ) : null;
};

/** Edits `entry`, or creates one that starts from `defaults`. */
export const TimeEntryFormSheet = ({ entry, defaults, onSaved, onClose }) => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const { showToast } = useToast();
  const [initialEntry] = useState(entry);
  const form = useForm({
    defaultValues: entry ?? {
      ...EMPTY_WORK_DETAILS,
      date: getToday(),
      start: '',
      end: '',
      breakMin: null,
      ...defaults,
    },
  });

  const saveEntry = async values => {
    const fields = toEntryFields(values);
    await dispatch(
      initialEntry
        ? updateTimeEntry(initialEntry, fields)
        : createTimeEntry(fields),
    );
    showToast(`${formatHours(calculateMinutes(fields))} saved`);
    onClose();
    onSaved?.(fields);
  };

  const deleteEntry = useAsyncAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Delete this entry?',
      message: `${formatHours(initialEntry.minutes)} will be removed from your hours.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(
        deleteRecord({ entityType: 'timeEntry', id: initialEntry.id }),
      );
      showToast('Entry deleted');
      onClose();
    }
  });

  return (
    <FormSheet
      form={form}
      title={initialEntry ? 'Edit time' : 'Add time'}
      actions={
        initialEntry && (
          <IconButton
            icon="delete-outline"
            label="Delete entry"
            onPress={deleteEntry}
          />
        )
      }
      summary={<WorkedTime />}
      onSubmit={saveEntry}
      onClose={onClose}
    >
      <FieldRow>
        <FormTimeField
          name="start"
          label="Start"
          required="Enter the start."
          rules={{ deps: ['end', 'breakMin'] }}
        />
        <FormTimeField
          name="end"
          label="End"
          required="Enter the end."
          rules={{ validate: createTimeValidator('end'), deps: ['breakMin'] }}
        />
      </FieldRow>
      <FieldRow>
        <FormIntegerField
          name="breakMin"
          label="Break"
          suffix="min"
          placeholder="0"
          rules={{ validate: createTimeValidator('breakMin') }}
        />
        <FormDateField name="date" label="Date" required="Enter a date." />
      </FieldRow>
      <OverlapNotice />
      <DocumentNotice entryId={initialEntry?.id} />
      <WorkDetailFields />
    </FormSheet>
  );
};
