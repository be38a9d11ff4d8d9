import { getDistanceMetres } from '@civar/domain/distance';
import { isFullName } from './names.js';

const MAX_MATCH_DISTANCE_M = 2000;
// Chambers' coordinates are often a few streets off.
const NEARBY_M = 500;
const NEARBY_DEGREES = 0.005;
const MAX_CANDIDATES = 6;
const MAX_DISTANT_CANDIDATES = 2;

const getDistance = (pharmacy, point) =>
  point ? getDistanceMetres(pharmacy, point) : null;

const sortByDistance = (pharmacies, point) =>
  pharmacies
    .map(pharmacy => ({ pharmacy, metres: getDistance(pharmacy, point) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ pharmacy }) => pharmacy);

const isNearby = (pharmacy, point) =>
  Boolean(point) &&
  Math.abs(pharmacy.lat - point.lat) < NEARBY_DEGREES &&
  getDistance(pharmacy, point) <= NEARBY_M;

/**
 * Returns the only one of `pharmacies` that `phone` or `point` selects, or
 * null.
 */
function disambiguate(pharmacies, { phone, point }) {
  const phoneMatches = pharmacies.filter(
    pharmacy => phone && pharmacy.phone === phone,
  );
  const [first, second] = sortByDistance(
    phoneMatches.length > 0 ? phoneMatches : pharmacies,
    point,
  );
  const isClearlyNearest = () =>
    getDistance(second, point) - getDistance(first, point) > NEARBY_M;
  return !second || (isNearby(first, point) && isClearlyNearest())
    ? first
    : null;
}

function resolveMatch(criteria, directory) {
  const { name, phone, point } = criteria;
  const named = directory.findByName(name);
  if (named.length === 0) {
    return { problem: name ? 'unknown_name' : 'no_name' };
  }
  // 'Pınar Ecz.' may abbreviate Yeni Pınar Eczanesi. The full name 'Pınar
  // Eczanesi' is ambiguous only if `point` is near Yeni Pınar, and nearer to it.
  const isExactName = named.some(pharmacy => isFullName(name, pharmacy));
  const isNearerThanNamed = pharmacy =>
    isNearby(pharmacy, point) &&
    named.every(
      other => getDistance(pharmacy, point) <= getDistance(other, point),
    );
  const longer = directory
    .findByPartialName(name)
    .filter(pharmacy => !isExactName || isNearerThanNamed(pharmacy));
  const pharmacy = disambiguate([...named, ...longer], criteria);
  const matching = named.includes(pharmacy) ? [pharmacy] : named;
  if (
    matching.every(
      candidate => getDistance(candidate, point) > MAX_MATCH_DISTANCE_M,
    )
  ) {
    return { problem: 'too_far' };
  }
  if (!named.includes(pharmacy)) {
    return { problem: 'several_fit' };
  }
  if (pharmacy.phone !== phone && directory.findByPhone(phone).length > 0) {
    return { problem: 'phone_of_another' };
  }
  const isConfirmed =
    (phone && pharmacy.phone === phone) || isNearby(pharmacy, point);
  return criteria.ambiguity && !isConfirmed
    ? { problem: criteria.ambiguity }
    : { pharmacy };
}

function rankCandidates({ name, phone, point }, directory) {
  const named = directory.findByName(name);
  const nearby = directory.all.filter(pharmacy => isNearby(pharmacy, point));
  const similar = [
    ...directory.findByPartialName(name),
    ...(named.length > 0 ? [] : directory.findSimilar(name)),
  ];
  const isInRange = pharmacy =>
    getDistance(pharmacy, point) <= MAX_MATCH_DISTANCE_M;
  const ranked = new Set([
    ...directory.findByPhone(phone),
    ...sortByDistance(named, point).filter(
      (pharmacy, index) =>
        index < MAX_DISTANT_CANDIDATES || isInRange(pharmacy),
    ),
    ...similar.filter(pharmacy => isNearby(pharmacy, point)),
    ...similar.filter(isInRange),
    ...sortByDistance(nearby, point).slice(0, 2),
  ]);
  return [...ranked].slice(
    0,
    MAX_CANDIDATES + Math.min(named.length, MAX_CANDIDATES),
  );
}

/**
 * Resolves `criteria` (`{name, phone, point}`) to a pharmacy id or a `problem`.
 * A matching phone or point overrides `criteria.ambiguity`; nothing overrides
 * `criteria.pointProblem`.
 */
export function matchPharmacy(criteria, directory) {
  const { pharmacy, problem = null } = criteria.pointProblem
    ? { problem: criteria.pointProblem }
    : resolveMatch(criteria, directory);
  const candidates = pharmacy
    ? [pharmacy]
    : rankCandidates(criteria, directory);
  return {
    problem,
    pharmacy_place_id: pharmacy?.id ?? null,
    candidates: candidates.map(candidate => {
      const { id, name, address, landmark, phone } = candidate;
      const metres = getDistance(candidate, criteria.point);
      return {
        id,
        name,
        address,
        landmark,
        phone,
        distance_m: metres && Math.round(metres),
      };
    }),
  };
}
