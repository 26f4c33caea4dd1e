import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../context/FormatContext';
import { getBillBadge } from '../../features/bills/billRules';
import { useRecord, useSyncState } from '../../features/records/recordsHooks';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';

export const BillRow = ({ bill }) => {
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormat();
  const supplier = useRecord('contact', bill.contactId);
  return (
    <ListRow
      icon="receipt-long"
      title={bill.description}
      subtitle={joinDetails([formatShortDate(bill.date), supplier?.name])}
      amount={formatMoney(bill.grossTotal)}
      badge={getBillBadge(bill, useToday())}
      syncState={useSyncState(bill.id)}
      onPress={() => navigation.push('Bill', { billId: bill.id })}
    />
  );
};
