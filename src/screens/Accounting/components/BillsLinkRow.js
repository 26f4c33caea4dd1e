import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { isBillOpen, sumBillBalances } from '../../../features/bills/billRules';
import { useRecords } from '../../../features/records/recordsHooks';

export const BillsLinkRow = () => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const balance = sumBillBalances(useRecords('bill').filter(isBillOpen));
  return (
    <ListRow
      icon="receipt-long"
      title="Bills and expenses"
      subtitle={
        balance.gt(0) ? `${formatMoney(balance)} to pay` : 'Nothing to pay'
      }
      chevron
      onPress={() => navigation.push('Bills')}
    />
  );
};
