import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import { ProductRow } from '../../components/catalog/ProductRow';
import { Fab, Screen, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import {
  searchCatalog,
  selectActiveProducts,
} from '../../features/catalog/catalogSelectors';
import { PRODUCT_KINDS } from '../../features/catalog/productRules';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { CatalogEmptyState } from './components/CatalogEmptyState';
import { CatalogShortcuts } from './components/CatalogShortcuts';

const TAB_OPTIONS = Object.entries(PRODUCT_KINDS).map(
  ([value, { pluralLabel }]) => ({ value, label: pluralLabel }),
);

const renderProduct = product => <ProductRow product={product} />;

export const CatalogScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [kind, setKind] = useState('material');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const products = useFocusedSelector(selectActiveProducts);
  const isLoading = useIsCollectionLoading('product');
  const { matches: visibleProducts, matchingKind } = useMemo(
    () => searchCatalog(products, { kind, query: deferredQuery }),
    [products, kind, deferredQuery],
  );
  const hasMatches = visibleProducts.length > 0;

  const addLabel = `Add ${PRODUCT_KINDS[kind].label.toLowerCase()}`;
  const addProduct = () => navigation.navigate('ProductEdit', { kind });

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          large
          title="Catalog"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search name or number',
          }}
          tabs={{ options: TAB_OPTIONS, value: kind, onChange: setKind }}
          actions={<SyncStatusButton />}
        />
      }
      banner={<OfflineBanner />}
      fab={
        (hasMatches || query !== '') && (
          <Fab label={addLabel} onPress={addProduct} />
        )
      }
    >
      <CardList
        key={kind}
        items={visibleProducts}
        renderItem={renderProduct}
        header={query === '' && <CatalogShortcuts />}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        empty={
          <CatalogEmptyState
            kind={kind}
            query={deferredQuery}
            matchingKind={matchingKind}
            addLabel={addLabel}
            onAdd={addProduct}
            onSelectKind={setKind}
            onClearQuery={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
};
