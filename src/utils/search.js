import { memoizeByObject } from './memoize';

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

const splitSearchTerms = query =>
  normalizeSearchText(query).split(/\s+/).filter(Boolean);

// Plain loops: without a JIT compiler, a callback per item and term costs more than the comparison.
const filterByTerms = (items, texts, terms) => {
  const matches = [];
  for (let index = 0; index < texts.length; index++) {
    let termIndex = 0;
    while (
      termIndex < terms.length &&
      texts[index].includes(terms[termIndex])
    ) {
      termIndex++;
    }
    if (termIndex === terms.length) {
      matches.push(items[index]);
    }
  }
  return matches;
};

/**
 * Returns `items => items.map(getText)`. After an edit, a list differs from the previous one in
 * single items, and walking along that list is much faster than a cache lookup for each item.
 */
const createTextMapper = getText => {
  let previousItems = [];
  let previousTexts = [];
  return items => {
    let previousIndex = 0;
    const texts = items.map(item => {
      if (previousItems[previousIndex + 1] === item) {
        previousIndex++;
      }
      return previousItems[previousIndex] === item
        ? previousTexts[previousIndex++]
        : getText(item);
    });
    previousItems = items;
    previousTexts = texts;
    return texts;
  };
};

/**
 * Returns a function from an immutable item to the cached, normalized text of its fields.
 *
 * @param {(item: object) => Array<string | null | undefined>} getFields
 */
export const memoizeSearchText = getFields =>
  memoizeByObject(item => normalizeSearchText(getFields(item).join(' ')));

/**
 * Returns `(items, query) => items` that keeps the items whose `getSearchText` contains every
 * word of `query`. The texts are cached for each array, which must be immutable.
 * The function's `indexItems` fills that cache ahead of the first query.
 */
export const createTextFilter = getSearchText => {
  const indexItems = memoizeByObject(createTextMapper(getSearchText));

  const filterItems = (items, query) => {
    const terms = splitSearchTerms(query);
    return terms.length === 0
      ? items
      : filterByTerms(items, indexItems(items), terms);
  };
  return Object.assign(filterItems, { indexItems });
};

export const createSearchFilter = getFields =>
  createTextFilter(memoizeSearchText(getFields));
