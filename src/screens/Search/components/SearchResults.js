import { Fragment, useContext, useMemo, useState } from 'react';
import { CardList, ListCard, ListRow } from '../../../components/cards';
import { ProductRow } from '../../../components/catalog/ProductRow';
import {
  ChoiceChips,
  ListSkeleton,
  NoMatchesState,
  ScrollBody,
  SectionHeader,
} from '../../../components/common';
import { BottomPaddingContext } from '../../../components/common/Screen';
import { ContactRow } from '../../../components/contacts/ContactRow';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { SiteRow } from '../../../components/sites/SiteRow';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';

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

const PreviewSection = ({ entityType, records, onShowAll }) => {
  const { title, renderRow } = RESULT_TYPES[entityType];
  return (
    <>
      <SectionHeader subtle title={title} />
      <ListCard>
        {records.slice(0, PREVIEW_ROW_COUNT).map(record => (
          <Fragment key={record.id}>{renderRow(record)}</Fragment>
        ))}
        {records.length > PREVIEW_ROW_COUNT && (
          <ListRow
            dense
            chevron
            title={`Show all ${records.length}`}
            titleColor="brand"
            onPress={onShowAll}
          />
        )}
      </ListCard>
    </>
  );
};

/** Shows each type's matches as soon as its collection is loaded. */
export const SearchResults = ({ query, searchAll }) => {
  const paddingBottom = useContext(BottomPaddingContext);
  const isLoading = [
    useIsCollectionLoading('contact'),
    useIsCollectionLoading('site'),
    useIsCollectionLoading('document'),
    useIsCollectionLoading('product'),
  ].some(Boolean);
  const matchesByType = useMemo(() => searchAll(query), [searchAll, query]);
  const [selectedType, setSelectedType] = useState(null);

  const groups = Object.entries(matchesByType).filter(
    ([, records]) => records.length > 0,
  );
  const visibleType = matchesByType[selectedType]?.length ? selectedType : null;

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

  if (visibleType) {
    return (
      <CardList
        key={visibleType}
        header={typeChips}
        items={matchesByType[visibleType]}
        renderItem={RESULT_TYPES[visibleType].renderRow}
      />
    );
  }
  return (
    <ScrollBody contentStyle={{ paddingBottom }}>
      {typeChips}
      {groups.map(([entityType, records]) => (
        <PreviewSection
          key={entityType}
          entityType={entityType}
          records={records}
          onShowAll={() => setSelectedType(entityType)}
        />
      ))}
      {isLoading && <ListSkeleton rowCount={2} />}
      {!isLoading && groups.length === 0 && (
        <NoMatchesState compact query={query} />
      )}
    </ScrollBody>
  );
};
