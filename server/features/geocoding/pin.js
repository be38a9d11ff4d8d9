import { distanceBetween } from '@civar/domain/distance';

// Registers list some numbers twice. Further apart than this, it is no one door.
const SAME_DOOR_M = 30;

const leastBy = (items, cost) =>
  items.reduce((best, item) => (cost(item) < cost(best) ? item : best));

/** The one of some points that lies nearest their middle. */
export function midmost(points) {
  const mean = axis =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const middle = { lat: mean('lat'), lng: mean('lng') };
  return leastBy(points, point => distanceBetween(point, middle));
}

function exactDoor(street, door) {
  const marks = street.filter(mark => door && mark.door === door);
  const listed = marks.filter(mark => !mark.isPlace);
  const doors = listed.length > 0 ? listed : marks;
  const middle = doors.length > 0 && midmost(doors);
  return (
    doors.every(mark => distanceBetween(mark, middle) <= SAME_DOOR_M) && middle
  );
}

/** The nearest number, which is a better start than the street's middle. */
function nextDoor(street, door) {
  const doors = street.filter(mark => door && mark.door);
  const stepsFrom = mark => {
    const difference = Math.abs(parseInt(mark.door, 10) - parseInt(door, 10));
    const isAcross = difference % 2;
    return mark.door === door ? -1 : difference + 4 * isAcross;
  };
  return doors.length > 0 && leastBy(doors, stepsFrom);
}

/** Where on a street's marks the pin drops, and whether that is the door itself. */
export function pinOn(street, door) {
  const exact = exactDoor(street, door);
  const { lat, lng } =
    exact ||
    nextDoor(street, door) ||
    midmost(street.flatMap(mark => mark.course ?? mark));
  return { lat, lng, precision: exact ? 'door' : 'street' };
}
