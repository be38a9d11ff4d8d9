import { getLocalityKey, parseAddress } from './addressText.js';
import { locateOnStreet } from './pin.js';
import {
  listStreetAddresses,
  listLocalities,
  listPlacesOnStreet,
} from './queries.js';
import { chooseStreet } from './streets.js';

async function findStreetPoints(db, street) {
  const [addresses, places] = await Promise.all([
    listStreetAddresses(db, street),
    listPlacesOnStreet(db, street),
  ]);
  const placePoints = places.map(({ address, ...point }) => ({
    ...parseAddress(address),
    ...point,
    isPlace: true,
  }));
  return [
    ...addresses,
    ...placePoints.filter(streetPoint => streetPoint.street === street),
  ];
}

/** Keeps the `points` whose street type is compatible with the address. */
function filterByStreetType(points, { street_type, door }) {
  const same = points.filter(
    streetPoint => streetPoint.street_type === street_type,
  );
  const types = new Set(
    points.map(streetPoint => streetPoint.street_type).filter(Boolean),
  );
  if (street_type) {
    // Some address registers omit street types.
    return types.size > 0
      ? same
      : points.filter(streetPoint => streetPoint.door);
  }
  return door && types.size < 2
    ? points
    : same.filter(streetPoint => !streetPoint.isPlace);
}

async function findLocality(db, { neighbourhood, after }, area) {
  const known = await listLocalities(db);
  const town = { ...area.center, neighbourhood: getLocalityKey(area.name) };
  const named = [neighbourhood, ...after]
    .map(key => [town, ...known].filter(place => place.neighbourhood === key))
    .find(places => places.length > 0);
  return named?.length === 1 && named[0] !== town ? named[0] : null;
}

/**
 * Searches the address table and the addresses of published places. A geocoder
 * is `{locate(address, {db, area})}`, resolving to `{lat, lng, precision}` or null.
 */
export const addressGeocoder = {
  async locate(text, { db, area }) {
    const address = parseAddress(text);
    if (!address.street) {
      return null;
    }
    const [points, locality] = await Promise.all([
      findStreetPoints(db, address.street),
      findLocality(db, address, area),
    ]);
    const street = chooseStreet(filterByStreetType(points, address), address, {
      locality,
      center: area.center,
    });
    return street && locateOnStreet(street, address.door);
  },
};
