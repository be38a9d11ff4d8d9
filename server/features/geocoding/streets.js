import { distanceBetween } from '@civar/domain/distance';

// Every village has its Atatürk Caddesi. These rules tell namesakes apart. A
// street here is a list of marks: address rows and places that lie on it.

const METRES_PER_DEGREE = 111_195;
// A mapped street's stretches touch. Doors, places and country roads leave gaps.
const MAPPED_GAP_M = 200;
const UNMAPPED_GAP_M = 800;
const SAME_SETTLEMENT_M = 3000;

function squaresOf(mark, metres) {
  const side = metres / METRES_PER_DEGREE;
  return (mark.course ?? [mark]).map(({ lat, lng }) =>
    [lat, lng].map(degrees => Math.floor(degrees / side)).join(),
  );
}

function squaresAround(square) {
  const [row, column] = square.split(',').map(Number);
  return [-1, 0, 1].flatMap(north =>
    [-1, 0, 1].map(east => [row + north, column + east].join()),
  );
}

/** Groups the marks that share a name into the separate streets they lie on. */
function separateStreets(marks) {
  const neighbourhoods = new Set(
    marks.filter(mark => !mark.isPlace).map(mark => mark.neighbourhood),
  );
  const isDense =
    neighbourhoods.size > 1 ||
    marks.some(mark => mark.course && mark.street_type !== 'yol');
  const unvisited = new Map();
  for (const mark of marks) {
    for (const square of squaresOf(
      mark,
      isDense ? MAPPED_GAP_M : UNMAPPED_GAP_M,
    )) {
      unvisited.set(square, (unvisited.get(square) ?? new Set()).add(mark));
    }
  }

  const streets = [];
  for (const first of unvisited.keys()) {
    const [street, reached] = [new Set(), new Set([first])];
    for (const square of reached) {
      unvisited.get(square).forEach(mark => street.add(mark));
      unvisited.delete(square);
      squaresAround(square)
        .filter(next => unvisited.has(next))
        .forEach(next => reached.add(next));
    }
    streets.push([...street]);
  }
  return streets;
}

const isNear = (street, point) =>
  street
    .flatMap(mark => mark.course ?? mark)
    .some(at => distanceBetween(at, point) <= SAME_SETTLEMENT_M);

const preferring = (streets, test) =>
  streets.some(test) ? streets.filter(test) : streets;

/**
 * The one street that an address means, or null if it could be several or none.
 * `locality` is the point of a village or neighbourhood that the address names;
 * an address that names none is taken to be near the `center`.
 */
export function chooseStreet(
  marks,
  { neighbourhood, door, inVillage },
  { locality, center },
) {
  const isThere = mark => neighbourhood && mark.neighbourhood === neighbourhood;
  const mayBeThere = mark =>
    !neighbourhood || !mark.neighbourhood || isThere(mark);

  let streets = separateStreets(marks.filter(mayBeThere));
  streets = preferring(streets, street => street.some(isThere));
  // Within one neighbourhood a name is unique, so its door settles a broken street.
  const isOneStreet = marks.every(
    mark => mark.neighbourhood && mark.neighbourhood === marks[0].neighbourhood,
  );
  streets = preferring(streets, street =>
    street.some(
      mark => door && mark.door === door && (isOneStreet || isThere(mark)),
    ),
  );
  const isOutThere = street =>
    locality ? isNear(street, locality) : !isNear(street, center);
  streets =
    locality || inVillage
      ? streets.filter(street => street.some(isThere) || isOutThere(street))
      : preferring(streets, street => isNear(street, center));
  streets = preferring(streets, street => street.some(mark => !mark.isPlace));
  return streets.length === 1 ? streets[0] : null;
}
