import { foldText } from '@civar/domain/text';

// Turns addresses into keys, so that every way of writing one compares equal.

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

const withoutAsides = text => foldText(text).replace(/\([^()]*\)/g, ' ');

const wordsOf = folded => [...folded.matchAll(/\p{L}+|\d+|,/gu)];

/** Spaces do not count, except between numbers: 364/1 is not 3641. */
const keyOf = words =>
  words
    .filter(word => word !== 'nolu' && word !== ',')
    .join(' ')
    .replace(/(?<=\d) (?=\d)/g, '/')
    .replaceAll(' ', '');

export const localityKey = name =>
  keyOf(
    wordsOf(foldText(name))
      .map(([word]) => word)
      .filter(word => !NEIGHBOURHOOD.test(word)),
  );

/** '9j' for 'No: 9/J', '3/1' for '3 / 1', and '' for what is no door number. */
export function doorKey(text) {
  const [, number = '', letter = ''] =
    DOOR.exec(foldText(text).replace(NUMBER_SIGN, '')) ?? [];
  return number.replaceAll(' ', '') + letter;
}

/** The neighbourhood and the last street in a text, and where that street `ends`. */
function readNames(folded) {
  const found = { neighbourhood: '' };
  const words = wordsOf(folded);
  let name = [];
  words.forEach(({ 0: word, index }, at) => {
    // In 'Üçpınar Köyü Yolu' and 'Meydan Sokak', only the last word is a type.
    const isPartOfName =
      STREET_TYPES.has(words[at + 1]?.[0]) && !/^(mh|mah\w*|,)$/.test(word);
    if (isPartOfName) {
      name.push(word);
    } else if (STREET_TYPES.has(word) && name.length > 0) {
      Object.assign(found, {
        street: keyOf(name),
        street_type: STREET_TYPES.get(word),
        ends: index + word.length,
      });
      name = [];
    } else if (NEIGHBOURHOOD.test(word)) {
      found.neighbourhood ||= keyOf(
        found.street ? name.slice(name.findLastIndex(isDoorPart) + 1) : name,
      );
      name = [];
    } else {
      name = BREAK.test(word) ? [] : [...name, word];
    }
  });
  return { street: keyOf(name), street_type: '', ...found };
}

/** `{street, street_type}` of a street's name, and its `type` if given apart. */
export function streetKey(name, type) {
  const { street, street_type } = readNames(withoutAsides(name));
  return type && !street_type
    ? streetKey(`${name} ${type}`)
    : { street, street_type };
}

/**
 * `{neighbourhood, street, street_type, door}` as keys, each '' if not given.
 * `after` holds the keys of the words that follow, where a village may be named.
 * `inVillage` tells that it speaks of one. Of 'Ova Cad. Çam Sok. No:5' the street
 * is Çam Sokak.
 */
export function parseAddress(address) {
  const text = withoutAsides(address);
  const numberAt = text.search(NUMBER_SIGN);
  let { ends, ...names } = readNames(
    numberAt < 0 ? text : text.slice(0, numberAt),
  );
  if (numberAt >= 0) {
    ends = numberAt;
  } else if (!ends) {
    ends = text.search(/ \d[\d/-]*[a-z]?\s*(,|$)|$/);
    names = readNames(text.slice(0, ends));
  }
  const tail = text.slice(ends);
  const words = wordsOf(tail).map(([word]) => word);
  return {
    ...names,
    neighbourhood: names.neighbourhood || readNames(text).neighbourhood,
    door: doorKey(tail),
    inVillage: /\b(koyu|beldesi)\b(?! ?(yolu|cad|cd|sok|sk))/.test(text),
    after: words.flatMap((word, at) => [word + (words[at + 1] ?? ''), word]),
  };
}
