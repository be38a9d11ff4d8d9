import { foldText } from '@civar/domain/text';
import { readPoint } from '../../../platform/files/points.js';
import { computeDigest } from '../../../platform/cachedHandler.js';
import { placeTextReader } from '../../places/import/read.js';
import { matchPharmacy } from './match.js';
import { nameKey } from './names.js';

const plain = text => foldText(text ?? '').replace(/[^a-z\d]/g, '');

/** What a row says about which pharmacy it means. */
function cluesOf(entry, area, readTexts) {
  const { name, phone, address, landmark } = entry;
  const { texts: details } = readTexts({ phone, address, landmark });
  const { point, problem } = readPoint(entry, area);
  const marks = {
    phone: details.phone ?? plain(phone),
    address: plain(address),
    district: plain(entry.district),
  };
  const refusal = point || problem === 'no_coordinates' ? null : problem;
  const key = nameKey(name);
  return {
    name,
    key,
    phone: details.phone,
    point,
    refusal,
    marks,
    details,
    doubt: entry.unsureName ? 'unsure_name' : null,
    choice_key: computeDigest(
      JSON.stringify([key || entry, marks, point, refusal]),
    ),
  };
}

/** The names that the file gives to what seem to be different pharmacies. */
function namesakesAmong(allClues) {
  const firstSeen = new Map();
  const namesakes = new Set();
  for (const { key, marks } of allClues) {
    const seen = firstSeen.get(key) ?? {};
    const hasSamePhone = marks.phone && marks.phone === seen.phone;
    for (const [kind, mark] of Object.entries(marks)) {
      seen[kind] ||= mark;
      if (mark && mark !== seen[kind] && !hasSamePhone) {
        namesakes.add(key);
      }
    }
    firstSeen.set(key, seen);
  }
  return namesakes;
}

/** For each entry, `matchPharmacy`'s answer with its `details` and `choice_key`. */
export function identifyPharmacies(entries, directory, area) {
  const readTexts = placeTextReader(area);
  const allClues = entries.map(entry => cluesOf(entry, area, readTexts));
  const namesakes = namesakesAmong(allClues);
  return allClues.map(clues => ({
    ...matchPharmacy(
      namesakes.has(clues.key)
        ? { ...clues, doubt: 'namesakes_in_file' }
        : clues,
      directory,
    ),
    details: clues.details,
    choice_key: clues.choice_key,
  }));
}
