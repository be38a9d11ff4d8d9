import { getDistanceMetres } from '@civar/domain/distance';

// Duplicate door numbers farther apart than this are ambiguous.
const SAME_DOOR_M = 30;

const findMinBy = (items, getCost) =>
  items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));

/** Returns the element of `points` nearest to their centroid. */
export function findCentralPoint(points) {
  const getMean = axis =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const center = { lat: getMean('lat'), lng: getMean('lng') };
  return findMinBy(points, point => getDistanceMetres(point, center));
}

function findExactDoor(street, door) {
  const matches = street.filter(
    streetPoint => door && streetPoint.door === door,
  );
  const imported = matches.filter(streetPoint => !streetPoint.isPlace);
  const doors = imported.length > 0 ? imported : matches;
  const center = doors.length > 0 && findCentralPoint(doors);
  return (
    doors.every(
      streetPoint => getDistanceMetres(streetPoint, center) <= SAME_DOOR_M,
    ) && center
  );
}

/** Returns the closest door number, preferring the same side of the street. */
function findNearestDoor(street, door) {
  const doors = street.filter(streetPoint => door && streetPoint.door);
  const getNumberDistance = streetPoint => {
    const difference = Math.abs(
      parseInt(streetPoint.door, 10) - parseInt(door, 10),
    );
    const isOppositeSide = difference % 2;
    return streetPoint.door === door ? -1 : difference + 4 * isOppositeSide;
  };
  return doors.length > 0 && findMinBy(doors, getNumberDistance);
}

/** Returns `{lat, lng, precision}` for `door` among the points of `street`. */
export function locateOnStreet(street, door) {
  const exact = findExactDoor(street, door);
  const { lat, lng } =
    exact ||
    findNearestDoor(street, door) ||
    findCentralPoint(
      street.flatMap(streetPoint => streetPoint.course ?? streetPoint),
    );
  return { lat, lng, precision: exact ? 'door' : 'street' };
}
