import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { HeroFigure, ListCard, ListRow } from '../../components/cards';
import {
  BottomBar,
  Button,
  IconButton,
  Screen,
  TopBar,
} from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { getBillBadge, isBillOpen } from '../../features/bills/billRules';
import {
  useIsCollectionLoading,
  useRecord,
  useSyncState,
} from '../../features/records/recordsHooks';
import { deleteRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { BillDetails } from './components/BillDetails';
import { BillPayments } from './components/BillPayments';
import { BillPaymentSheet } from './components/BillPaymentSheet';
import { BillReceipts } from './components/BillReceipts';

const useReverseBill = bill => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Reverse this bill?',
      message:
        'It leaves your list, along with its payments. The journal keeps their entries and cancels them with new ones.',
      confirmLabel: 'Reverse',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'bill', id: bill.id }));
      showToast('Bill reversed');
      navigation.goBack();
    }
  });
};

const BillOverview = ({ bill }) => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const today = useToday();
  const syncState = useSyncState(bill.id);
  const paymentSheet = useDisclosure();
  const reverseBill = useReverseBill(bill);
  const isOpen = isBillOpen(bill);

  return (
    <Screen
      topBar={
        <TopBar
          title={bill.description}
          actions={
            <IconButton
              icon="edit"
              label="Correct bill"
              onPress={() => navigation.push('BillEdit', { billId: bill.id })}
            />
          }
        >
          <HeroFigure
            label={isOpen ? 'Still open' : 'Total'}
            value={formatMoney(isOpen ? bill.balance : bill.grossTotal)}
            badge={getBillBadge(bill, today)}
          />
        </TopBar>
      }
      banner={<OfflineBanner />}
      bottomBar={
        isOpen && (
          <BottomBar>
            <Button
              title={
                Number(bill.balance) < 0 ? 'Record refund' : 'Record payment'
              }
              icon="payments"
              onPress={paymentSheet.open}
            />
          </BottomBar>
        )
      }
    >
      <RejectionNotice recordId={bill.id} />
      <BillDetails bill={bill} />
      {bill.receiptUrls.length > 0 && <BillReceipts urls={bill.receiptUrls} />}
      <BillPayments bill={bill} />
      <ListCard>
        <ListRow
          icon="menu-book"
          title="Journal entries"
          subtitle={
            syncState === 'synced' ? undefined : 'Booked once this is sent'
          }
          syncState={syncState}
          chevron
          onPress={() => navigation.push('JournalEntries', { billId: bill.id })}
        />
      </ListCard>
      <Button
        title="Reverse bill"
        icon="undo"
        variant="dangerText"
        onPress={reverseBill}
      />
      {paymentSheet.visible && (
        <BillPaymentSheet bill={bill} onClose={paymentSheet.close} />
      )}
    </Screen>
  );
};

export const BillScreen = ({ route }) => {
  const bill = useRecord('bill', route.params.billId);
  const isLoading = useIsCollectionLoading('bill');
  return bill ? (
    <BillOverview bill={bill} />
  ) : (
    <MissingRecordScreen
      title="Bill"
      illustration="payments"
      isLoading={isLoading}
    />
  );
};
