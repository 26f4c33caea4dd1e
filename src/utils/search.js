const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode decomposition leaves unchanged.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Lowercases `text` and removes its accents. */
export const normalizeSearchText = text => {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
};

export const splitSearchTerms = query =>
  normalizeSearchText(query).split(/\s+/).filter(Boolean);

export const matchesSearchTerms = (normalizedText, terms) =>
  terms.every(term => normalizedText.includes(term));

/**
 * Returns `(items, query) => items` that keeps the items containing every word
 * of `query`. The normalized text is cached per item, so items must be immutable.
 * The function's `indexItems` fills that cache ahead of the first query.
 *
 * @param {(item: object) => Array<string | null | undefined>} getFields
 */
export const createSearchFilter = getFields => {
  const textByItem = new WeakMap();

  const getSearchText = item => {
    let text = textByItem.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getFields(item).join(' '));
      textByItem.set(item, text);
    }
    return text;
  };

  const filterItems = (items, query) => {
    const terms = splitSearchTerms(query);
    return terms.length === 0
      ? items
      : items.filter(item => matchesSearchTerms(getSearchText(item), terms));
  };
  filterItems.indexItems = items => items.forEach(getSearchText);
  return filterItems;
};
