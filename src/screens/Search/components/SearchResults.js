import { useMemo, useState } from 'react';
import { CardList, ListRow } from '../../../components/cards';
import { ProductRow } from '../../../components/catalog/ProductRow';
import {
  ChoiceChips,
  ListSkeleton,
  NoMatchesState,
} from '../../../components/common';
import { ContactRow } from '../../../components/contacts/ContactRow';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { SiteRow } from '../../../components/sites/SiteRow';
import { selectGlobalSearch } from '../../../features/home/searchSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';

const PREVIEW_ROW_COUNT = 4;

const RESULT_TYPES = {
  contact: {
    title: 'Contacts',
    renderRow: contact => <ContactRow contact={contact} />,
  },
  site: { title: 'Sites', renderRow: site => <SiteRow site={site} /> },
  document: {
    title: 'Documents',
    renderRow: document => <DocumentRow document={document} />,
  },
  product: {
    title: 'Catalog',
    renderRow: product => <ProductRow product={product} />,
  },
};

/** A section has the first matches of its type, then a row without a record if there are more. */
const buildPreviewSection = ([entityType, records]) => {
  const items = records
    .slice(0, PREVIEW_ROW_COUNT)
    .map(record => ({ id: record.id, entityType, record }));
  if (records.length > PREVIEW_ROW_COUNT) {
    items.push({ id: entityType, entityType });
  }
  return { title: RESULT_TYPES[entityType].title, items };
};

/** Shows each type's matches as soon as its collection is loaded. */
export const SearchResults = ({ query }) => {
  const isLoading = [
    useIsCollectionLoading('contact'),
    useIsCollectionLoading('site'),
    useIsCollectionLoading('document'),
    useIsCollectionLoading('product'),
  ].some(Boolean);
  const searchAll = useFocusedSelector(selectGlobalSearch);
  const matchesByType = useMemo(() => searchAll(query), [searchAll, query]);
  const [selectedType, setSelectedType] = useState(null);

  const groups = Object.entries(matchesByType).filter(
    ([, records]) => records.length > 0,
  );
  const visibleType = matchesByType[selectedType]?.length ? selectedType : null;

  const renderPreviewRow = ({ entityType, record }) =>
    record ? (
      RESULT_TYPES[entityType].renderRow(record)
    ) : (
      <ListRow
        dense
        chevron
        title={`Show all ${matchesByType[entityType].length}`}
        titleColor="brand"
        onPress={() => setSelectedType(entityType)}
      />
    );

  const typeChips = (groups.length > 1 || visibleType) && (
    <ChoiceChips
      label="Type of result"
      options={[
        { value: null, label: 'All' },
        ...groups.map(([value, records]) => ({
          value,
          label: `${RESULT_TYPES[value].title} ${records.length}`,
        })),
      ]}
      value={visibleType}
      onChange={setSelectedType}
    />
  );

  const contentProps = visibleType
    ? {
        items: matchesByType[visibleType],
        renderItem: RESULT_TYPES[visibleType].renderRow,
      }
    : {
        sections: groups.map(buildPreviewSection),
        renderItem: renderPreviewRow,
      };

  return (
    <CardList
      key={visibleType}
      header={typeChips}
      footer={isLoading && groups.length > 0 && <ListSkeleton rowCount={1} />}
      empty={<NoMatchesState compact query={query} />}
      isLoading={isLoading}
      {...contentProps}
    />
  );
};
