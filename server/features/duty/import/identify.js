import { foldText } from '@civar/domain/text';
import { readPoint } from '../../../platform/files/points.js';
import { computeDigest } from '../../../platform/cachedHandler.js';
import { createPlaceTextReader } from '../../places/import/read.js';
import { matchPharmacy } from './match.js';
import { getNameKey, toFullName } from './names.js';

const toAlphanumeric = text => foldText(text ?? '').replace(/[^a-z\d]/g, '');

/** Returns the fields of `entry` that identify its pharmacy. */
function buildCriteria(entry, area, readTexts) {
  const { name, phone, address, landmark } = entry;
  const { texts: details } = readTexts({ phone, address, landmark });
  const { point, problem } = readPoint(entry, area);
  const identifiers = {
    phone: details.phone ?? toAlphanumeric(phone),
    address: toAlphanumeric(address),
    district: toAlphanumeric(entry.district),
  };
  const pointProblem = point || problem === 'no_coordinates' ? null : problem;
  const key = getNameKey(name);
  return {
    name,
    key,
    phone: details.phone,
    point,
    pointProblem,
    identifiers,
    details,
    ambiguity: entry.unsureName ? 'unsure_name' : null,
    choice_key: computeDigest(
      JSON.stringify([key || entry, identifiers, point, pointProblem]),
    ),
  };
}

/** Returns the name keys whose rows differ in phone, address or district. */
function findAmbiguousKeys(criteriaList) {
  const firstSeen = new Map();
  const ambiguousKeys = new Set();
  for (const { key, identifiers } of criteriaList) {
    const seen = firstSeen.get(key) ?? {};
    const hasSamePhone = identifiers.phone && identifiers.phone === seen.phone;
    for (const [kind, identifier] of Object.entries(identifiers)) {
      seen[kind] ||= identifier;
      if (identifier && identifier !== seen[kind] && !hasSamePhone) {
        ambiguousKeys.add(key);
      }
    }
    firstSeen.set(key, seen);
  }
  return ambiguousKeys;
}

/**
 * Returns each entry's `matchPharmacy` result, `details`, `new_pharmacy` and
 * `choice_key`.
 */
export function identifyPharmacies(entries, directory, area) {
  const readTexts = createPlaceTextReader(area);
  const criteriaList = entries.map(entry =>
    buildCriteria(entry, area, readTexts),
  );
  const ambiguousKeys = findAmbiguousKeys(criteriaList);
  return criteriaList.map(criteria => ({
    ...matchPharmacy(
      ambiguousKeys.has(criteria.key)
        ? { ...criteria, ambiguity: 'namesakes_in_file' }
        : criteria,
      directory,
    ),
    details: criteria.details,
    new_pharmacy: { name: toFullName(criteria.name), ...criteria.point },
    choice_key: criteria.choice_key,
  }));
}
