import { distanceBetween } from '@civar/domain/distance';
import { isSpelledOut } from './names.js';

const TOO_FAR_M = 2000;
// Chambers' coordinates are often a few streets off.
const AT_THE_DOOR_M = 500;
const AT_THE_DOOR_DEGREES = 0.005;
const MOST_CANDIDATES = 6;

const metresTo = (pharmacy, point) =>
  point ? distanceBetween(pharmacy, point) : null;

const nearestFirst = (pharmacies, point) =>
  pharmacies
    .map(pharmacy => ({ pharmacy, metres: metresTo(pharmacy, point) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ pharmacy }) => pharmacy);

const isAt = (pharmacy, point) =>
  Boolean(point) &&
  Math.abs(pharmacy.lat - point.lat) < AT_THE_DOOR_DEGREES &&
  metresTo(pharmacy, point) <= AT_THE_DOOR_M;

/** The one of several pharmacies that a row's phone or coordinates single out. */
function singleOut(rivals, { phone, point }) {
  const called = rivals.filter(pharmacy => phone && pharmacy.phone === phone);
  const [first, second] = nearestFirst(
    called.length > 0 ? called : rivals,
    point,
  );
  const standsApart = () =>
    metresTo(second, point) - metresTo(first, point) > AT_THE_DOOR_M;
  return !second || (isAt(first, point) && standsApart()) ? first : null;
}

function decide(clues, directory) {
  const { name, phone, point } = clues;
  const named = directory.named(name);
  if (named.length === 0) {
    return { problem: name ? 'unknown_name' : 'no_name' };
  }
  // 'Pınar Ecz.' may be short for Yeni Pınar; 'Pınar Eczanesi' only if it is there.
  const isWhole = named.some(pharmacy => isSpelledOut(name, pharmacy));
  const longer = directory
    .longerThan(name)
    .filter(pharmacy => !isWhole || isAt(pharmacy, point));
  const pharmacy = singleOut([...named, ...longer], clues);
  const fitting = named.includes(pharmacy) ? [pharmacy] : named;
  if (fitting.every(one => metresTo(one, point) > TOO_FAR_M)) {
    return { problem: 'too_far' };
  }
  if (!named.includes(pharmacy)) {
    return { problem: 'several_fit' };
  }
  if (pharmacy.phone !== phone && directory.withPhone(phone).length > 0) {
    return { problem: 'phone_of_another' };
  }
  const isProven = (phone && pharmacy.phone === phone) || isAt(pharmacy, point);
  return clues.doubt && !isProven ? { problem: clues.doubt } : { pharmacy };
}

function candidatesFor({ name, phone, point }, directory) {
  const named = directory.named(name);
  const nearby = directory.all.filter(pharmacy => isAt(pharmacy, point));
  const similar = [
    ...directory.longerThan(name),
    ...(named.length > 0 ? [] : directory.resembling(name)),
  ];
  const ranked = new Set([
    ...directory.withPhone(phone),
    ...nearestFirst(named, point),
    ...similar.filter(pharmacy => isAt(pharmacy, point)),
    ...similar.filter(pharmacy => metresTo(pharmacy, point) <= TOO_FAR_M),
    ...nearestFirst(nearby, point).slice(0, 2),
  ]);
  return [...ranked].slice(
    0,
    MOST_CANDIDATES + Math.min(named.length, MOST_CANDIDATES),
  );
}

/**
 * The pharmacy that a row's `{name, phone, point}` mean, or the `problem`. A
 * `doubt` stands unless the phone or the point removes it; a `refusal` always.
 */
export function matchPharmacy(clues, directory) {
  const { pharmacy, problem = null } = clues.refusal
    ? { problem: clues.refusal }
    : decide(clues, directory);
  const candidates = pharmacy ? [pharmacy] : candidatesFor(clues, directory);
  return {
    problem,
    pharmacy_place_id: pharmacy?.id ?? null,
    candidates: candidates.map(candidate => {
      const { id, name, address, landmark, phone } = candidate;
      const metres = metresTo(candidate, clues.point);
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
