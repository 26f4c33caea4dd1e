import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/common';

export const EmptyReport = ({ title, message }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="ledger"
      title={title}
      message={message}
      actionLabel="Add bill or expense"
      actionIcon="add"
      onAction={() => navigation.navigate('BillEdit')}
    />
  );
};
