const MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʼ`´]/g;

/**
 * The form in which text is compared: lower case, with no accents, Turkish
 * letter forms or apostrophes. 'KAPLICA', 'Kaplıca' and 'kaplica' fold alike.
 */
export const foldText = text =>
  text
    .normalize('NFD')
    .replace(MARKS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replaceAll('ı', 'i');

/** The folded words of a query. Punctuation stays, and is matched as text. */
export const tokenizeQuery = query =>
  foldText(query).split(/\s+/).filter(Boolean);

export const hasAllWords = (folded, words) =>
  words.every(word => folded.includes(word));

export const matchesQuery = (text, query = '') =>
  hasAllWords(foldText(text), tokenizeQuery(query));

const collator = new Intl.Collator('tr');

/** A–Z by the Turkish alphabet. */
export const compareNames = (a, b) => collator.compare(a, b);

const SMALL_WORDS = new Set(['ve', 'ile']);
const ABBREVIATION = /^[^aeıioöuüâîû]{2,}$/;

function capitalise(word, at, name) {
  const lower = word.toLocaleLowerCase('tr');
  const next = name[at + word.length];
  if (at > 0 && SMALL_WORDS.has(lower)) {
    return lower;
  }
  return ABBREVIATION.test(lower) && next !== '.'
    ? word
    : word[0] + lower.slice(1);
}

/** Turns 'IŞIK ECZANESİ' into 'Işık Eczanesi'. Mixed case is left as written. */
export const fromCapitals = name =>
  name === name.toUpperCase()
    ? name.replace(/\p{L}[\p{L}'’]*/gu, capitalise)
    : name;
