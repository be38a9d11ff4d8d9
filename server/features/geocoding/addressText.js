import { foldText } from '@civar/domain/text';

// Normalises addresses to keys that are equal for all spellings.

const STREET_TYPES = new Map(
  Object.entries({
    cadde: 'cd cad cadd cadde caddesi',
    sokak: 'sk sok sokak sokagi',
    bulvar: 'blv bul bulv bulvar bulvari',
    meydan: 'myd meyd meydan meydani',
    yol: 'yol yolu',
    cikmaz: 'ckm cikmaz cikmazi',
  }).flatMap(([type, words]) => words.split(' ').map(word => [word, type])),
);

const NEIGHBOURHOOD = /^(mh|mah|mahalle|mahallesi|koyu|beldesi)$/;
const BREAK = /^(,|apt|apartmani|sitesi|blok|mevkii?)$/;
const NUMBER_SIGN = /\b(?:kapi )?(?:no|nu|numara)[\s:.]*(?=\d)/;
// The letter of '9/J' belongs to the door; that of '9 D:3' or '9 A Blok' does not.
const DOOR =
  /^[\s.,:]*0*(\d{1,4}(?: ?[/-] ?\d{1,3}(?!\d))*)(?!\d|\.? ?km)(?: ?[/-]? ?([a-z])(?![a-z]|[:.]? ?\d{1,3}(?!\d)|[ -]blok))?/;

const isDoorPart = word => /^(\d+|[a-z])$/.test(word);

const removeParentheses = text => foldText(text).replace(/\([^()]*\)/g, ' ');

const matchWords = folded => [...folded.matchAll(/\p{L}+|\d+|,/gu)];

/** Spaces are significant only between numbers: 364/1 is not 3641. */
const joinKey = words =>
  words
    .filter(word => word !== 'nolu' && word !== ',')
    .join(' ')
    .replace(/(?<=\d) (?=\d)/g, '/')
    .replaceAll(' ', '');

export const getLocalityKey = name =>
  joinKey(
    matchWords(foldText(name))
      .map(([word]) => word)
      .filter(word => !NEIGHBOURHOOD.test(word)),
  );

/** Returns '9j' for 'No: 9/J', '3/1' for '3 / 1', and '' for other text. */
export function getDoorKey(text) {
  const [, number = '', letter = ''] =
    DOOR.exec(foldText(text).replace(NUMBER_SIGN, '')) ?? [];
  return number.replaceAll(' ', '') + letter;
}

/** Returns the neighbourhood, the last street and its `endIndex`. */
function readNames(folded) {
  const found = { neighbourhood: '' };
  const words = matchWords(folded);
  let name = [];
  words.forEach(({ 0: word, index }, wordIndex) => {
    // In 'Üçpınar Köyü Yolu' and 'Meydan Sokak', only the last word is a type.
    const isPartOfName =
      STREET_TYPES.has(words[wordIndex + 1]?.[0]) &&
      !/^(mh|mah\w*|,)$/.test(word);
    if (isPartOfName) {
      name.push(word);
    } else if (STREET_TYPES.has(word) && name.length > 0) {
      Object.assign(found, {
        street: joinKey(name),
        street_type: STREET_TYPES.get(word),
        endIndex: index + word.length,
      });
      name = [];
    } else if (NEIGHBOURHOOD.test(word)) {
      found.neighbourhood ||= joinKey(
        found.street ? name.slice(name.findLastIndex(isDoorPart) + 1) : name,
      );
      name = [];
    } else {
      name = BREAK.test(word) ? [] : [...name, word];
    }
  });
  return { street: joinKey(name), street_type: '', ...found };
}

/** Returns `{street, street_type}`. `type` applies if `name` has none. */
export function getStreetKey(name, type) {
  const { street, street_type } = readNames(removeParentheses(name));
  return type && !street_type
    ? getStreetKey(`${name} ${type}`)
    : { street, street_type };
}

const joinNameWords = text =>
  matchWords(foldText(text))
    .map(([word]) => word)
    .filter(word => !STREET_TYPES.has(word))
    .join(' ');

/** Unlike a key, this distinguishes 'Kılıç Arslan' from 'Kılıçarslan'. */
export const hasExactSpelling = (address, streetName) =>
  joinNameWords(address).includes(joinNameWords(streetName));

/**
 * Returns the keys `{neighbourhood, street, street_type, door}`, each '' if
 * absent. The last street wins: Çam Sokak in 'Ova Cad. Çam Sok. No:5'. `after`
 * holds the keys of trailing words, which may name a village. `inVillage` is
 * true if the address has a village suffix.
 */
export function parseAddress(address) {
  const text = removeParentheses(address);
  const numberIndex = text.search(NUMBER_SIGN);
  let { endIndex, ...names } = readNames(
    numberIndex < 0 ? text : text.slice(0, numberIndex),
  );
  if (numberIndex >= 0) {
    endIndex = numberIndex;
  } else if (!endIndex) {
    endIndex = text.search(/ \d[\d/-]*[a-z]?\s*(,|$)|$/);
    names = readNames(text.slice(0, endIndex));
  }
  const tail = text.slice(endIndex);
  const words = matchWords(tail).map(([word]) => word);
  return {
    ...names,
    neighbourhood: names.neighbourhood || readNames(text).neighbourhood,
    door: getDoorKey(tail),
    inVillage: /\b(koyu|beldesi)\b(?! ?(yolu|cad|cd|sok|sk))/.test(text),
    after: words.flatMap((word, wordIndex) => [
      word + (words[wordIndex + 1] ?? ''),
      word,
    ]),
  };
}
