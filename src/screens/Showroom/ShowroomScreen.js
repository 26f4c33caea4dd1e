import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  ListSkeleton,
  NoMatchesState,
  Screen,
  SearchInput,
  TopBar,
} from '../../components/common';
import { Overlay } from '../../components/modals';
import { colors } from '../../constants/colors';
import {
  filterByKind,
  searchProducts,
  selectShowroomProducts,
} from '../../features/catalog/catalogSelectors';
import { PRODUCT_KINDS } from '../../features/catalog/productRules';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { CustomerViewToggle } from './components/CustomerViewToggle';
import { ShowroomDetail } from './components/ShowroomDetail';
import { ShowroomGrid } from './components/ShowroomGrid';

const ALL_KINDS = 'all';

const TAB_OPTIONS = [
  { value: ALL_KINDS, label: 'All' },
  ...['bundle', 'service', 'material'].map(value => ({
    value,
    label: PRODUCT_KINDS[value].pluralLabel,
  })),
];

export const ShowroomScreen = ({ navigation }) => {
  const isLoading = useIsCollectionLoading('product');
  const allProducts = useSelector(selectShowroomProducts);
  const [isCustomerView, setIsCustomerView] = useState(true);
  const [kind, setKind] = useState(ALL_KINDS);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const deferredQuery = useDeferredValue(query);

  const kindProducts = useMemo(
    () => (kind === ALL_KINDS ? allProducts : filterByKind(allProducts, kind)),
    [allProducts, kind],
  );
  const products = useMemo(
    () => searchProducts(kindProducts, deferredQuery),
    [kindProducts, deferredQuery],
  );
  const selectedIndex = selectedId
    ? products.findIndex(({ id }) => id === selectedId)
    : -1;

  const toggle = (
    <CustomerViewToggle value={isCustomerView} onChange={setIsCustomerView} />
  );
  const closeDetail = () => setSelectedId(null);
  const selectProduct = product => setSelectedId(product.id);

  const renderEmptyState = () => {
    if (isLoading) {
      return <ListSkeleton />;
    }
    return deferredQuery.trim() ? (
      <NoMatchesState query={deferredQuery} onClear={() => setQuery('')} />
    ) : (
      <EmptyState
        illustration="catalog"
        title="Nothing to show yet"
        message="Items from your catalog appear here with their pictures and sales prices."
        actionLabel="Open the catalog"
        onAction={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
      />
    );
  };

  return (
    <Screen
      scroll={products.length === 0}
      style={products.length > 0 && styles.gallery}
      topBar={
        <TopBar
          title="Showroom"
          actions={toggle}
          tabs={{ options: TAB_OPTIONS, value: kind, onChange: setKind }}
        >
          <SearchInput
            value={query}
            placeholder="Search the showroom"
            onChange={setQuery}
          />
        </TopBar>
      }
    >
      {products.length > 0 ? (
        <ShowroomGrid
          key={kind}
          products={products}
          isCustomerView={isCustomerView}
          onSelect={selectProduct}
        />
      ) : (
        renderEmptyState()
      )}
      {selectedIndex >= 0 && (
        <Overlay onRequestClose={closeDetail}>
          <ShowroomDetail
            products={products}
            index={selectedIndex}
            isCustomerView={isCustomerView}
            toggle={toggle}
            onSelect={selectProduct}
            onClose={closeDetail}
          />
        </Overlay>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.brandDark },
});
