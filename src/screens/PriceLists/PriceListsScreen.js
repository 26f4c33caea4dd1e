import { useDispatch, useSelector } from 'react-redux';
import { CardList } from '../../components/cards';
import { EmptyState, Fab, Screen, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { selectPriceLists } from '../../features/catalog/pricingSelectors';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { PriceListRow } from './components/PriceListRow';

const renderPriceList = priceList => <PriceListRow priceList={priceList} />;

export const PriceListsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const priceLists = useSelector(selectPriceLists);
  const isLoading = [
    useIsCollectionLoading('priceList'),
    useIsCollectionLoading('product'),
    useIsCollectionLoading('contact'),
  ].some(Boolean);
  const addPriceList = () => navigation.navigate('PriceListEdit');

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title="Price lists" />}
      banner={<OfflineBanner />}
      fab={
        priceLists.length > 0 && (
          <Fab label="Add price list" onPress={addPriceList} />
        )
      }
    >
      <CardList
        items={isLoading ? undefined : priceLists}
        renderItem={renderPriceList}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        empty={
          <EmptyState
            illustration="catalog"
            title="No price lists yet"
            message="Give regular customers their own prices. Offers and invoices use them automatically."
            actionLabel="Add price list"
            actionIcon="add"
            onAction={addPriceList}
          />
        }
      />
    </Screen>
  );
};
