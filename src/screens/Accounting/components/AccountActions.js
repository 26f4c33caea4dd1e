import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { AccountSheet } from '../../../components/accounting/AccountSheet';
import { IconButton } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { formatAccount } from '../../../features/accounting/accountRules';
import { useRecords } from '../../../features/records/recordsHooks';
import { deleteRecord } from '../../../features/records/recordsThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';

/** `hasEntries` covers only the period on screen; the server checks the whole journal. */
export const AccountActions = ({ account, hasEntries }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const menu = useDisclosure();
  const editSheet = useDisclosure();
  const isAssigned = useRecords('accountAssignment').some(
    ({ accountId }) => accountId === account.id,
  );
  const isInUse = hasEntries || isAssigned;

  const deleteAccount = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this account?',
      message: formatAccount(account),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'account', id: account.id }));
      showToast('Account deleted');
      navigation.goBack();
    }
  });

  return (
    <>
      <IconButton icon="more-vert" label="More actions" onPress={menu.open} />
      <ActionMenu
        visible={menu.visible}
        title={formatAccount(account)}
        actions={[
          { icon: 'edit', label: 'Edit account', onPress: editSheet.open },
          {
            icon: 'delete',
            label: 'Delete account',
            subtitle: isInUse ? 'Not while it’s in use' : undefined,
            destructive: true,
            disabled: isInUse,
            onPress: deleteAccount,
          },
        ]}
        onClose={menu.close}
      />
      {editSheet.visible && (
        <AccountSheet
          account={account}
          types={isInUse ? [account.type] : undefined}
          onClose={editSheet.close}
        />
      )}
    </>
  );
};
