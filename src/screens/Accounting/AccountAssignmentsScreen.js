import { Fragment, useState } from 'react';
import { useDispatch } from 'react-redux';
import { AccountPickerSheet } from '../../components/accounting/AccountPickerSheet';
import { ListCard, ListRow } from '../../components/cards';
import {
  Icon,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { assignAccount } from '../../features/accounting/accountingThunks';
import {
  CONTROL_ROLES,
  formatAccount,
} from '../../features/accounting/accountRules';
import {
  listAssignmentSlots,
  POSTING_ROLE_GROUPS,
} from '../../features/accounting/postingRoles';
import { useCompany } from '../../features/company/companyHooks';
import {
  useRecord,
  useRecords,
  useSyncState,
} from '../../features/records/recordsHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const FIXED_ACCOUNT_DIALOG = {
  title: 'This account is fixed',
  message:
    'It has to match your unpaid invoices or bills, so it stays once anything is booked. You can still change its number and name under Accounts.',
};

const formatSlot = ({ label, hasRates, vatRate }, { formatPercent }) => {
  if (vatRate) {
    return `${label} ${formatPercent(vatRate)}`;
  }
  return hasRates ? `${label}, other rates` : label;
};

const SlotRow = ({ slot, onPress }) => {
  const format = useFormat();
  const { alert } = useDialog();
  const account = useRecord('account', slot.accountId);
  const isFixed = useCompany().hasPostings && CONTROL_ROLES.includes(slot.role);
  return (
    <ListRow
      dense
      title={formatSlot(slot, format)}
      subtitle={formatAccount(account)}
      syncState={useSyncState(slot.assignment?.id)}
      chevron={!isFixed}
      accessory={
        isFixed && <Icon name="lock" size={18} color="textSecondary" />
      }
      onPress={isFixed ? () => alert(FIXED_ACCOUNT_DIALOG) : onPress}
    />
  );
};

export const AccountAssignmentsScreen = () => {
  const dispatch = useDispatch();
  const format = useFormat();
  const { showToast } = useToast();
  const { defaultVat } = useCompany();
  const assignments = useRecords('accountAssignment');
  const [selectedSlot, setSelectedSlot] = useState(null);

  const saveAssignment = useAsyncAction(async accountId => {
    await dispatch(assignAccount(selectedSlot, accountId));
    showToast('Assignment saved');
  });

  return (
    <Screen
      topBar={<TopBar title="Account assignment" />}
      banner={<OfflineBanner />}
    >
      <Text color="textSecondary">
        Choose where each kind of amount is booked. A change applies to new
        entries only.
      </Text>
      {assignments.map(({ id }) => (
        <RejectionNotice key={id} recordId={id} />
      ))}
      {POSTING_ROLE_GROUPS.map(({ title, roles }) => (
        <Fragment key={title}>
          <SectionHeader subtle title={title} />
          <ListCard>
            {roles
              .flatMap(role =>
                listAssignmentSlots(role, assignments, defaultVat),
              )
              .map(slot => (
                <SlotRow
                  key={`${slot.role}/${slot.vatRate}`}
                  slot={slot}
                  onPress={() => setSelectedSlot(slot)}
                />
              ))}
          </ListCard>
        </Fragment>
      ))}
      {selectedSlot && (
        <AccountPickerSheet
          title={formatSlot(selectedSlot, format)}
          types={[selectedSlot.accountType]}
          value={selectedSlot.assignment?.accountId}
          clearLabel={selectedSlot.vatRate && 'Same as other rates'}
          onChange={saveAssignment}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </Screen>
  );
};
