import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Notice } from '../../components/common';
import {
  FieldRow,
  FormDateField,
  FormScreen,
  FormTextField,
} from '../../components/forms';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { useFirstOpenDate } from '../../features/accounting/accountingHooks';
import {
  calculateDifference,
  fromLineInput,
  toLineInput,
} from '../../features/accounting/journalRules';
import { useRecord } from '../../features/records/recordsHooks';
import { deleteRecord, saveRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppError } from '../../services/api/errors';
import { getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { pickChangedFields, trimFields } from '../../utils/recordFields';
import { ManualLineFields } from './components/ManualLineFields';

const toFormValues = entry => ({
  date: entry?.date ?? getToday(),
  description: entry?.description ?? '',
  reference: entry?.reference ?? '',
  lines:
    entry?.lines.map(toLineInput) ??
    ['debit', 'credit'].map(side => ({ accountId: null, side, amount: '' })),
});

const toEntryFields = values => ({
  ...trimFields(values),
  isOpeningBalance: false,
  lines: values.lines.map(fromLineInput),
});

export const ManualEntryScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const firstOpenDate = useFirstOpenDate();
  const entry = useRecord('manualEntry', route.params?.manualEntryId);
  const [defaultValues] = useState(() => toFormValues(entry));
  const form = useForm({ defaultValues });
  const difference = calculateDifference(
    useWatch({ control: form.control, name: 'lines' }),
  ).abs();

  const saveEntry = async values => {
    if (!difference.eq(0)) {
      throw new AppError({
        code: 'posting_unbalanced',
        message: `Debits and credits differ by ${formatMoney(difference)}, so nothing was booked.`,
      });
    }
    const changes = pickChangedFields(
      entry ? toEntryFields(defaultValues) : {},
      toEntryFields(values),
    );
    await dispatch(
      saveRecord({
        entityType: 'manualEntry',
        id: entry?.id ?? createId(),
        changes,
      }),
    );
    showToast('Entry saved');
    navigation.goBack();
  };

  const reverseEntry = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Reverse this entry?',
      message: 'It stays in the journal, with a second entry that cancels it.',
      confirmLabel: 'Reverse',
      destructive: true,
    });
    if (isConfirmed) {
      form.reset();
      await dispatch(deleteRecord({ entityType: 'manualEntry', id: entry.id }));
      showToast('Entry reversed');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={entry ? 'Correct entry' : 'New journal entry'}
      submitLabel="Book entry"
      caption="Difference"
      figure={formatMoney(difference)}
      onSubmit={saveEntry}
    >
      {entry && <RejectionNotice recordId={entry.id} />}
      {entry?.version > 0 && (
        <Notice message="A correction reverses the earlier entry and books a new one. Both stay in the journal." />
      )}
      <FormTextField
        name="description"
        label="Description"
        placeholder="Wages for March"
        maxLength={NAME_MAX_LENGTH}
        required="Say what this entry is for."
      />
      <FieldRow>
        <FormDateField
          name="date"
          label="Date"
          required="Enter a date."
          minDate={firstOpenDate}
        />
        <FormTextField name="reference" label="Voucher number" kind="code" />
      </FieldRow>
      <ManualLineFields />
      {entry && (
        <Button
          title="Reverse entry"
          icon="undo"
          variant="dangerText"
          onPress={reverseEntry}
        />
      )}
    </FormScreen>
  );
};
