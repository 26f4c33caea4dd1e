import { formatAccount } from '../../features/accounting/accountRules';
import { useRecord } from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { PickerField } from '../forms';
import { AccountPickerSheet } from './AccountPickerSheet';

/** `value` is an account ID or null. `clearLabel` names the choice of no account. */
export const AccountField = ({
  label = 'Account',
  value,
  types,
  clearLabel,
  onChange,
  ...props
}) => {
  const account = useRecord('account', value);
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label={label}
        text={formatAccount(account)}
        placeholder={clearLabel}
        onPress={picker.open}
        {...props}
      />
      <AccountPickerSheet
        visible={picker.visible}
        title={label}
        types={types}
        value={value}
        clearLabel={clearLabel}
        onChange={onChange}
        onClose={picker.close}
      />
    </>
  );
};
