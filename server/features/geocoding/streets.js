import { getDistanceMetres } from '@civar/domain/distance';
import { hasExactSpelling } from './addressText.js';

// Disambiguates streets with the same name. A street is a list of points:
// address rows and places.

const METRES_PER_DEGREE = 111_195;
// Segments of a mapped street touch. Doors, places and rural roads have gaps.
const MAPPED_GAP_M = 200;
const UNMAPPED_GAP_M = 800;
export const SAME_SETTLEMENT_M = 3000;

function getGridCells(streetPoint, metres) {
  const side = metres / METRES_PER_DEGREE;
  return (streetPoint.course ?? [streetPoint]).map(({ lat, lng }) =>
    [lat, lng].map(degrees => Math.floor(degrees / side)).join(),
  );
}

function getNeighbourCells(cell) {
  const [row, column] = cell.split(',').map(Number);
  return [-1, 0, 1].flatMap(north =>
    [-1, 0, 1].map(east => [row + north, column + east].join()),
  );
}

/** Clusters `points` with the same street name into connected streets. */
function separateStreets(points) {
  const neighbourhoods = new Set(
    points
      .filter(streetPoint => !streetPoint.isPlace)
      .map(streetPoint => streetPoint.neighbourhood),
  );
  const isDense =
    neighbourhoods.size > 1 ||
    points.some(
      streetPoint => streetPoint.course && streetPoint.street_type !== 'yol',
    );
  const unvisited = new Map();
  for (const streetPoint of points) {
    for (const cell of getGridCells(
      streetPoint,
      isDense ? MAPPED_GAP_M : UNMAPPED_GAP_M,
    )) {
      unvisited.set(cell, (unvisited.get(cell) ?? new Set()).add(streetPoint));
    }
  }

  const streets = [];
  for (const first of unvisited.keys()) {
    const street = new Set();
    const reached = new Set([first]);
    for (const cell of reached) {
      unvisited.get(cell).forEach(streetPoint => street.add(streetPoint));
      unvisited.delete(cell);
      getNeighbourCells(cell)
        .filter(next => unvisited.has(next))
        .forEach(next => reached.add(next));
    }
    streets.push([...street]);
  }
  return streets;
}

const isNear = (street, point) =>
  street
    .flatMap(streetPoint => streetPoint.course ?? streetPoint)
    .some(
      coursePoint => getDistanceMetres(coursePoint, point) <= SAME_SETTLEMENT_M,
    );

const filterIfAny = (streets, predicate) =>
  streets.some(predicate) ? streets.filter(predicate) : streets;

/**
 * Returns the streets that an address may refer to. `locality` is the point of
 * the village or neighbourhood in the address, or null.
 */
export function listMatchingStreets(
  points,
  { neighbourhood, door, inVillage },
  { locality, center },
) {
  const isInNeighbourhood = streetPoint =>
    neighbourhood && streetPoint.neighbourhood === neighbourhood;
  const mayBeInNeighbourhood = streetPoint =>
    !neighbourhood ||
    !streetPoint.neighbourhood ||
    isInNeighbourhood(streetPoint);

  let streets = separateStreets(points.filter(mayBeInNeighbourhood));
  streets = filterIfAny(streets, street => street.some(isInNeighbourhood));
  // A name is unique within a neighbourhood, so the door selects among its
  // clusters.
  const isOneStreet = points.every(
    streetPoint =>
      streetPoint.neighbourhood &&
      streetPoint.neighbourhood === points[0].neighbourhood,
  );
  streets = filterIfAny(streets, street =>
    street.some(
      streetPoint =>
        door &&
        streetPoint.door === door &&
        (isOneStreet || isInNeighbourhood(streetPoint)),
    ),
  );
  const isInLocality = street =>
    locality ? isNear(street, locality) : !isNear(street, center);
  return locality || inVillage
    ? streets.filter(
        street => street.some(isInNeighbourhood) || isInLocality(street),
      )
    : streets;
}

/**
 * Returns the most likely of `streets`, preferring those near `center`. Returns
 * null on a tie, or if `addressText` has the spelling of another street only.
 */
export function chooseStreet(streets, addressText, center) {
  const [likeliest, ...tied] = filterIfAny(
    filterIfAny(streets, street => isNear(street, center)),
    street => street.some(streetPoint => !streetPoint.isPlace),
  );
  const spellingMatches = filterIfAny(streets, street =>
    street.some(
      ({ street_name }) =>
        !street_name || hasExactSpelling(addressText, street_name),
    ),
  );
  return tied.length === 0 && spellingMatches.includes(likeliest)
    ? likeliest
    : null;
}
