import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/cards';
import { useSyncState } from '../../../features/records/recordsHooks';
import { selectRecord } from '../../../features/records/recordsSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { formatCount, joinDetails } from '../../../utils/text';

/** A list keeps the IDs of deleted records, which are not counted. */
const useRecordCount = (entityType, ids) =>
  useFocusedSelector(
    state => ids.filter(id => selectRecord(state, entityType, id)).length,
  );

export const PriceListRow = ({ priceList }) => {
  const navigation = useNavigation();
  const syncState = useSyncState(priceList.id);
  const contactCount = useRecordCount('contact', priceList.contactIds);
  const priceCount = useRecordCount(
    'product',
    priceList.entries.map(entry => entry.productId),
  );

  return (
    <ListRow
      icon="sell"
      title={priceList.name}
      subtitle={joinDetails([
        formatCount(priceCount, 'price'),
        formatCount(contactCount, 'contact'),
      ])}
      syncState={syncState}
      chevron
      onPress={() =>
        navigation.navigate('PriceListEdit', { priceListId: priceList.id })
      }
    />
  );
};
