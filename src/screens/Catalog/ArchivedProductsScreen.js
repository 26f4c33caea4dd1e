import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/cards';
import { ProductRow } from '../../components/catalog/ProductRow';
import {
  EmptyState,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import {
  searchProducts,
  selectArchivedProducts,
} from '../../features/catalog/catalogSelectors';

const renderProduct = product => <ProductRow product={product} />;

export const ArchivedProductsScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const products = useSelector(selectArchivedProducts);

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Archived items"
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search the archive',
          }}
        />
      }
    >
      <CardList
        items={searchProducts(products, query)}
        renderItem={renderProduct}
        empty={
          products.length > 0 ? (
            <NoMatchesState query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              illustration="catalog"
              title="Nothing is archived"
              message="Items that you archive are kept here."
              actionLabel="Back to the catalog"
              onAction={() => navigation.goBack()}
            />
          )
        }
      />
    </Screen>
  );
};
