import { lruMemoize } from '@reduxjs/toolkit';
import { memoizeByObject } from './memoize';
import { processInTimeSlices } from './scheduling';
import { normalizeSearchText } from './searchText';
import { getSegments, joinSegments, narrowSegment } from './segmentedList';

// Each shared word costs a pass over the texts when they are indexed.
const MAX_SHARED_WORD_COUNT = 20;

const splitSearchTerms = query =>
  [...new Set(normalizeSearchText(query).split(/\s+/))].filter(Boolean);

/**
 * `offsets` has the start of each of `texts` in `text`, and the end of the last.
 * `sharedText` has words that all of them contain, such as the labels of technical data.
 */
const joinTexts = texts => {
  const offsets = [0];
  for (let index = 0; index < texts.length; index++) {
    offsets.push(offsets[index] + texts[index].length + 1);
  }
  const sharedWords = (texts[0] ?? '')
    .split(' ', MAX_SHARED_WORD_COUNT)
    .filter(word => texts.every(text => text.includes(word)));
  // A term contains no whitespace, so it cannot match across two texts.
  return { text: texts.join(' '), offsets, sharedText: sharedWords.join(' ') };
};

/**
 * Returns those of `indexes` whose text contains `term`. One native `indexOf` skips
 * all texts up to the next match, where a call for each text is slow without a JIT compiler.
 */
const findMatchingIndexes = ({ text, offsets, sharedText }, indexes, term) => {
  if (sharedText.includes(term)) {
    return indexes;
  }
  const matchingIndexes = indexes.slice();
  let matchCount = 0;
  let matchOffset = -1;
  for (let index = 0; index < indexes.length; index++) {
    const textIndex = indexes[index];
    const startOffset = offsets[textIndex];
    if (matchOffset < startOffset) {
      matchOffset = text.indexOf(term, startOffset);
      if (matchOffset < 0) {
        break;
      }
    }
    if (matchOffset < offsets[textIndex + 1]) {
      matchingIndexes[matchCount++] = textIndex;
    }
  }
  return matchingIndexes.slice(0, matchCount);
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
 * word of `query`. `items` must be immutable. Its texts are indexed for each segment, so narrow
 * a long list with `filterList`, whose result shares that index.
 *
 * The function's `indexItems` builds the index ahead of the first query, and `prepareItems`
 * does so in time slices.
 */
export const createTextFilter = getSearchText => {
  const getJoinedTexts = memoizeByObject(items =>
    joinTexts(items.map(getSearchText)),
  );
  const indexSegment = ({ source }) => getJoinedTexts(source);

  const filterByTerm = (items, term) =>
    joinSegments(
      getSegments(items).map(segment =>
        narrowSegment(
          segment,
          findMatchingIndexes(indexSegment(segment), segment.indexes, term),
        ),
      ),
    );
  // Each list caches the matches of its last term, so a keystroke searches only for the edited word.
  const getTermFilter = memoizeByObject(items =>
    lruMemoize(term => filterByTerm(items, term)),
  );

  const filterItems = (items, query) =>
    splitSearchTerms(query).reduce(
      (matches, term) => getTermFilter(matches)(term),
      items,
    );
  return Object.assign(filterItems, {
    indexItems: items => getSegments(items).forEach(indexSegment),
    prepareItems: items =>
      processInTimeSlices(getSegments(items), indexSegment),
  });
};

export const createSearchFilter = getFields =>
  createTextFilter(memoizeSearchText(getFields));
