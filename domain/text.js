const MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʼ`´]/g;

/**
 * Normalises `text` for comparison: lower case, with no accents, Turkish letter
 * forms or apostrophes. 'KAPLICA' and 'Kaplıca' both become 'kaplica'.
 */
export const foldText = text =>
  text
    .normalize('NFD')
    .replace(MARKS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replaceAll('ı', 'i');

/** Returns the folded words of `query`. Punctuation is matched literally. */
export const tokenizeQuery = query =>
  foldText(query).split(/\s+/).filter(Boolean);

export const hasAllWords = (folded, words) =>
  words.every(word => folded.includes(word));

export const matchesQuery = (text, query = '') =>
  hasAllWords(foldText(text), tokenizeQuery(query));

const collator = new Intl.Collator('tr');

/** A–Z by the Turkish alphabet. */
export const compareNames = (a, b) => collator.compare(a, b);

const CONJUNCTIONS = new Set(['ve', 'ile']);
const ABBREVIATION = /^[^aeıioöuüâîû]{2,}$/;
const ROMAN_NUMERAL = /^[IVX]+$/;
// The linking vowel in 'Mekan-ı Şifa'.
const LINKING_VOWEL = /^\p{L}-[ıiuü] $/u;

function recaseWord(word, index, name) {
  const lower = word.toLocaleLowerCase('tr');
  const next = name[index + word.length];
  const prefix = name.slice(Math.max(0, index - 2), index);
  if (
    (index > 0 && CONJUNCTIONS.has(lower)) ||
    LINKING_VOWEL.test(prefix + lower + next)
  ) {
    return lower;
  }
  const isDoorSuffix = word.length === 2 && /\d\/$/.test(prefix);
  if (isDoorSuffix || ROMAN_NUMERAL.test(word)) {
    return word;
  }
  return ABBREVIATION.test(lower) && next !== '.'
    ? word
    : word[0] + lower.slice(1);
}

/** Turns 'IŞIK ECZANESİ' into 'Işık Eczanesi'. Mixed case is left as written. */
export const recaseUpperCase = name =>
  name === name.toUpperCase()
    ? name.replace(/\p{L}[\p{L}'’]*/gu, recaseWord)
    : name;
