import { useDeferredValue, useState } from 'react';
import { EmptyState, Screen, TopBar } from '../../components/common';
import { selectGlobalSearch } from '../../features/home/searchSelectors';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { SearchResults } from './components/SearchResults';

export const SearchScreen = ({ navigation }) => {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const searchAll = useFocusedSelector(selectGlobalSearch);

  return (
    <Screen
      scroll={!query}
      topBar={
        <TopBar
          search={{
            value: text,
            placeholder: 'Search everything',
            onChange: setText,
            onClose: () => navigation.goBack(),
          }}
        />
      }
    >
      {query ? (
        <SearchResults query={query} searchAll={searchAll} />
      ) : (
        <EmptyState
          compact
          illustration="search"
          title="What are you looking for?"
          message="Find a contact, site, document or catalog item by its name, street or number."
        />
      )}
    </Screen>
  );
};
