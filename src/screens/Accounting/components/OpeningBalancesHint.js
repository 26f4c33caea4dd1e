import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { useOpeningEntry } from '../../../features/accounting/accountingHooks';

/** Offers to enter the opening balances, until they exist. */
export const OpeningBalancesHint = () => {
  const navigation = useNavigation();
  return useOpeningEntry() ? null : (
    <ListCard>
      <ListRow
        icon="start"
        title="Add opening balances"
        subtitle="What the business owned and owed before Corbel"
        chevron
        onPress={() => navigation.push('OpeningBalances')}
      />
    </ListCard>
  );
};
