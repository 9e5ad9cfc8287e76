// Only marks that a writer may omit are listed. Japanese voicing marks and Indic or Thai vowel
// signs are combining marks too, but they distinguish words.
const IGNORED_CHARACTERS = new RegExp(
  [
    '[\u0300-\u036F]', // Latin, Greek and Cyrillic accents
    '[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7]', // Hebrew points
    '[\u064B-\u065F\u0670\u0640]', // Arabic vowel marks and tatweel
    '[\uFE00-\uFE0F\u00AD\u200B-\u200F]', // Variation selectors and invisible formatting
  ].join('|'),
  'g',
);

/** Lowercase characters that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;

/**
 * Folds case, accents and character width. The result is stored in `cards.search_text`, so a
 * change to it requires recomputing that column.
 */
export function normalizeForSearch(text: string): string {
  // `normalize` is slow, and highlighting a search result calls this function for each character.
  if (PRINTABLE_ASCII_TEXT.test(text)) return text.toLowerCase();
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
      // Recomposing prevents は from matching ば, and 하 from matching 한.
      .normalize('NFC')
  );
}
