import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';

export const SiteCosts = ({ siteId }) => {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Costs" />
      <ListCard>
        <ListRow
          icon="receipt-long"
          title="Bills and expenses"
          chevron
          onPress={() => navigation.push('Bills', { siteId })}
        />
        <ListRow
          icon="insights"
          title="Project accounting"
          chevron
          onPress={() => navigation.push('ProjectAccounting', { siteId })}
        />
      </ListCard>
    </>
  );
};
