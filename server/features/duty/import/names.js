import { foldText, recaseUpperCase } from '@civar/domain/text';

// 'Eczanesi', 'Ecz.' and their common misspellings, but not 'Eczacıbaşı'.
const PHARMACY_WORD = /^(ecz|e(cz|zc)[aehn]{2,5}(si)?|pharmacy)$/;
const MIN_SIMILARITY = 0.45;

const splitWords = name => foldText(name).match(/[\p{L}\d]+/gu) ?? [];

const getDistinctiveWords = name =>
  splitWords(name).filter(word => !PHARMACY_WORD.test(word));

export const hasPharmacyWord = name =>
  splitWords(name).some(word => PHARMACY_WORD.test(word));

/**
 * Returns one key for 'ŞİFA', 'SIFA ECZANESİ', 'Eczane Şifa' and 'Şifa Ecz.'.
 */
export const getNameKey = name => getDistinctiveWords(name).join('');

export const isFullName = (name, pharmacy) =>
  splitWords(name).join('') === splitWords(pharmacy.name).join('');

/** Returns 'Şifa Eczanesi' for 'ŞİFA', 'Şifa Ecz.' and 'Eczane Şifa'. */
export function toFullName(name) {
  const words = recaseUpperCase(name)
    .split(/\s+/)
    .filter(word => getNameKey(word) || !hasPharmacyWord(word))
    .join(' ');
  return words && !hasPharmacyWord(words) ? `${words} Eczanesi` : words;
}

const getTrigrams = key =>
  new Set(Array.from(key, (_, index) => ` ${key} `.slice(index, index + 3)));

/** Returns a key for each contiguous proper subsequence of a name's words. */
function getPartialKeys(name) {
  const words = getDistinctiveWords(name);
  const runs = words.flatMap((_, from) =>
    words
      .slice(from)
      .map((__, offset) => words.slice(from, from + offset + 1).join('')),
  );
  return new Set(runs.filter(run => run !== words.join('')));
}

function createIndex(pharmacies, getKeys) {
  const index = new Map();
  for (const pharmacy of pharmacies) {
    for (const key of getKeys(pharmacy)) {
      if (!index.has(key)) {
        index.set(key, []);
      }
      index.get(key).push(pharmacy);
    }
  }
  return key => (key && index.get(key)) || [];
}

/** Indexes `pharmacies` by phone, name, partial name and trigram. */
export function createDirectory(pharmacies) {
  const findByKey = createIndex(pharmacies, ({ name }) => [getNameKey(name)]);
  const findByPartialKey = createIndex(pharmacies, ({ name }) =>
    getPartialKeys(name),
  );
  const trigramsByPharmacy = new Map(
    pharmacies.map(pharmacy => [
      pharmacy,
      getTrigrams(getNameKey(pharmacy.name)),
    ]),
  );
  const findByTrigram = createIndex(pharmacies, pharmacy =>
    trigramsByPharmacy.get(pharmacy),
  );

  function findByTrigramSimilarity(name) {
    const trigrams = getTrigrams(getNameKey(name));
    const similarity = new Map();
    for (const pharmacy of [...trigrams].flatMap(findByTrigram)) {
      const share = 2 / (trigrams.size + trigramsByPharmacy.get(pharmacy).size);
      similarity.set(pharmacy, (similarity.get(pharmacy) ?? 0) + share);
    }
    return [...similarity.keys()]
      .filter(pharmacy => similarity.get(pharmacy) >= MIN_SIMILARITY)
      .sort((a, b) => similarity.get(b) - similarity.get(a));
  }

  return {
    all: pharmacies,
    findByPhone: createIndex(pharmacies, ({ phone }) => [phone]),
    findByName: name => findByKey(getNameKey(name)),
    /** Finds 'Yeni Pınar' for 'Pınar'. */
    findByPartialName: name => findByPartialKey(getNameKey(name)),
    /** Finds 'Pınar' for 'Yeni Pınar', then similar spellings. */
    findSimilar: name => [
      ...getDistinctiveWords(name).flatMap(findByKey),
      ...findByTrigramSimilarity(name),
    ],
  };
}
