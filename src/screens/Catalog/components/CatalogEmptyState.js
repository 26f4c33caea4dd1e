import { EmptyState, NoMatchesState } from '../../../components/common';
import { CsvImportButton } from '../../../components/exchange/CsvImportButton';
import { PRODUCT_KINDS } from '../../../features/catalog/productRules';

const EMPTY_TEXTS = {
  material: {
    title: 'No products yet',
    message:
      'Save the materials you sell, and add them to an offer with one tap.',
  },
  service: {
    title: 'No services yet',
    message: 'Save work that you price by the unit, such as painting a wall.',
  },
  bundle: {
    title: 'No bundles yet',
    message: 'A bundle sells material and work together at one price.',
  },
  labor: {
    title: 'No labor rates yet',
    message: 'Save what you charge for an hour of work.',
  },
};

/** `matchingKind` is another kind that has matches for `query`, if any does. */
export const CatalogEmptyState = ({
  kind,
  query,
  matchingKind,
  addLabel,
  onAdd,
  onSelectKind,
  onClearQuery,
}) => {
  if (!query.trim()) {
    return (
      <EmptyState
        compact
        illustration="catalog"
        {...EMPTY_TEXTS[kind]}
        actionLabel={addLabel}
        actionIcon="add"
        onAction={onAdd}
      >
        <CsvImportButton target="products" />
      </EmptyState>
    );
  }
  if (!matchingKind) {
    return <NoMatchesState query={query} onClear={onClearQuery} />;
  }
  const { pluralLabel } = PRODUCT_KINDS[matchingKind];
  return (
    <EmptyState
      illustration="search"
      title={`No matches in ${PRODUCT_KINDS[kind].pluralLabel}`}
      message={`“${query.trim()}” was found in ${pluralLabel}.`}
      actionLabel={`Show ${pluralLabel}`}
      onAction={() => onSelectKind(matchingKind)}
    />
  );
};
