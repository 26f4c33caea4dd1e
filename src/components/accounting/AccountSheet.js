import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { useToast } from '../../context/ToastContext';
import { useAccounts } from '../../features/accounting/accountingHooks';
import { ACCOUNT_TYPES } from '../../features/accounting/accountRules';
import { saveRecord } from '../../features/records/recordsThunks';
import { createId } from '../../utils/ids';
import { pickChangedFields, trimFields } from '../../utils/recordFields';
import { FormSelectField, FormSheet, FormTextField } from '../forms';

const NUMBER_MAX_LENGTH = 20;
const ALL_TYPES = Object.keys(ACCOUNT_TYPES);

/** Edits `account`, or creates one of `types` with `initialName`. `onSaved` receives its ID. */
export const AccountSheet = ({
  account,
  initialName = '',
  types = ALL_TYPES,
  onSaved,
  onClose,
}) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const accounts = useAccounts();
  const [defaultValues] = useState({
    number: account?.number ?? '',
    name: account?.name ?? initialName,
    type: account?.type ?? (types === ALL_TYPES ? null : types[0]),
  });
  const form = useForm({ defaultValues });

  const validateNumber = number => {
    const owner = accounts.find(
      other => other.id !== account?.id && other.number === number.trim(),
    );
    return owner ? `“${owner.name}” already has this number.` : undefined;
  };

  const saveAccount = async values => {
    const id = account?.id ?? createId();
    const changes = pickChangedFields(
      account ? defaultValues : {},
      trimFields(values),
    );
    await dispatch(saveRecord({ entityType: 'account', id, changes }));
    showToast('Account saved');
    onClose();
    onSaved?.(id);
  };

  return (
    <FormSheet
      form={form}
      title={account ? 'Edit account' : 'New account'}
      onSubmit={saveAccount}
      onClose={onClose}
    >
      <FormTextField
        name="number"
        label="Number"
        kind="code"
        maxLength={NUMBER_MAX_LENGTH}
        required="Enter an account number."
        rules={{ validate: validateNumber }}
      />
      <FormTextField
        name="name"
        label="Name"
        maxLength={NAME_MAX_LENGTH}
        required="Enter a name."
      />
      <FormSelectField
        name="type"
        label="Type"
        required
        options={types.map(type => ({
          value: type,
          label: ACCOUNT_TYPES[type].label,
        }))}
        disabled={types.length === 1}
        hint="The type is fixed once the account is in use."
      />
    </FormSheet>
  );
};
