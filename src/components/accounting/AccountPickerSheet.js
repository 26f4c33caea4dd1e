import { useState } from 'react';
import { usePostableAccounts } from '../../features/accounting/accountingHooks';
import {
  ACCOUNT_TYPES,
  formatAccount,
} from '../../features/accounting/accountRules';
import { ListSkeleton } from '../common';
import { PickerSheet } from '../modals';
import { AccountSheet } from './AccountSheet';

const getRowProps = account => ({
  title: account.name,
  subtitle: `${account.number} · ${ACCOUNT_TYPES[account.type].label}`,
});

const OpenAccountPickerSheet = ({ types, onChange, onClose, ...props }) => {
  const accounts = usePostableAccounts(types);
  const [newAccountName, setNewAccountName] = useState(null);

  const selectCreatedAccount = accountId => {
    onClose();
    onChange(accountId);
  };

  return (
    <>
      <PickerSheet
        options={accounts ?? []}
        empty={accounts ? undefined : <ListSkeleton />}
        getValue={account => account.id}
        getLabel={formatAccount}
        getRowProps={getRowProps}
        searchPlaceholder="Search number or name"
        createLabel="New account"
        onCreate={setNewAccountName}
        onChange={onChange}
        onClose={onClose}
        {...props}
      />
      {newAccountName !== null && (
        <AccountSheet
          initialName={newAccountName}
          types={types}
          onSaved={selectCreatedAccount}
          onClose={() => setNewAccountName(null)}
        />
      )}
    </>
  );
};

/** Picks or creates an account of one of `types`, or of any type. `value` is an account ID. */
export const AccountPickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenAccountPickerSheet {...props} /> : null;
