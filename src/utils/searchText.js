const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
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

// Unicode normalization is slow, and the same few accented letters recur in all records.
const normalizedSequences = new Map();

const normalizeNonAscii = sequence => {
  if (!normalizedSequences.has(sequence)) {
    normalizedSequences.set(
      sequence,
      sequence
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_MARK_PATTERN, '')
        .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]),
    );
  }
  return normalizedSequences.get(sequence);
};

/** Lowercases `text` and removes its accents. */
export const normalizeSearchText = text =>
  text.replace(NON_ASCII_PATTERN, normalizeNonAscii).toLowerCase();
