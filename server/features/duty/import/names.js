import { foldText } from '@civar/domain/text';

// 'Eczanesi', 'Ecz.' and their common misspellings, but not 'Eczacıbaşı'.
const PHARMACY_WORD = /^(ecz|e(cz|zc)[aehn]{2,5}(si)?|pharmacy)$/;
const ALIKE_FROM = 0.45;

const wordsOf = name => foldText(name).match(/[\p{L}\d]+/gu) ?? [];

const ownWords = name =>
  wordsOf(name).filter(word => !PHARMACY_WORD.test(word));

export const saysPharmacy = name =>
  wordsOf(name).some(word => PHARMACY_WORD.test(word));

/** The same for 'ŞİFA', 'SIFA ECZANESİ', 'Eczane Şifa' and 'Şifa Ecz.'. */
export const nameKey = name => ownWords(name).join('');

export const isSpelledOut = (name, pharmacy) =>
  wordsOf(name).join('') === wordsOf(pharmacy.name).join('');

const triplesOf = key =>
  new Set(Array.from(key, (_, at) => ` ${key} `.slice(at, at + 3)));

/** Every unbroken run of some, but not all, of a name's words. */
function partsOf(name) {
  const words = ownWords(name);
  const runs = words.flatMap((_, from) =>
    words
      .slice(from)
      .map((__, more) => words.slice(from, from + more + 1).join('')),
  );
  return new Set(runs.filter(run => run !== words.join('')));
}

function indexBy(pharmacies, keysOf) {
  const index = new Map();
  for (const pharmacy of pharmacies) {
    for (const key of keysOf(pharmacy)) {
      if (!index.has(key)) {
        index.set(key, []);
      }
      index.get(key).push(pharmacy);
    }
  }
  return key => (key && index.get(key)) || [];
}

/** The town's pharmacies, to be looked up by phone or by a name as written. */
export function directoryOf(pharmacies) {
  const byKey = indexBy(pharmacies, ({ name }) => [nameKey(name)]);
  const byPart = indexBy(pharmacies, ({ name }) => partsOf(name));
  const triples = new Map(
    pharmacies.map(pharmacy => [pharmacy, triplesOf(nameKey(pharmacy.name))]),
  );
  const byTriple = indexBy(pharmacies, pharmacy => triples.get(pharmacy));

  function alike(name) {
    const wanted = triplesOf(nameKey(name));
    const likeness = new Map();
    for (const pharmacy of [...wanted].flatMap(byTriple)) {
      const share = 2 / (wanted.size + triples.get(pharmacy).size);
      likeness.set(pharmacy, (likeness.get(pharmacy) ?? 0) + share);
    }
    return [...likeness.keys()]
      .filter(pharmacy => likeness.get(pharmacy) >= ALIKE_FROM)
      .sort((a, b) => likeness.get(b) - likeness.get(a));
  }

  return {
    all: pharmacies,
    withPhone: indexBy(pharmacies, ({ phone }) => [phone]),
    named: name => byKey(nameKey(name)),
    /** 'Yeni Pınar' for 'Pınar'. */
    longerThan: name => byPart(nameKey(name)),
    /** 'Pınar' for 'Yeni Pınar', then those spelled nearly the same. */
    resembling: name => [...ownWords(name).flatMap(byKey), ...alike(name)],
  };
}
