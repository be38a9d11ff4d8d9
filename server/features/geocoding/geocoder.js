import { getDistanceMetres } from '@civar/domain/distance';
import { getLocalityKey, parseAddress } from './addressText.js';
import { locateOnStreet } from './pin.js';
import {
  listStreetAddresses,
  listLocalities,
  listPlacesOnStreet,
} from './queries.js';
import {
  SAME_SETTLEMENT_M,
  chooseStreet,
  listMatchingStreets,
} from './streets.js';

const MAX_CANDIDATES = 6;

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

function findLocality(localities, { neighbourhood, after }, area) {
  const town = { ...area.center, neighbourhood: getLocalityKey(area.name) };
  const named = [neighbourhood, ...after]
    .map(key =>
      [town, ...localities].filter(place => place.neighbourhood === key),
    )
    .find(places => places.length > 0);
  return named?.length === 1 && named[0] !== town ? named[0] : null;
}

const sortByDistance = (points, origin) =>
  points.toSorted(
    (a, b) => getDistanceMetres(origin, a) - getDistanceMetres(origin, b),
  );

/** Returns the pin of `door` on `street`, with the names that identify it. */
function buildCandidate(street, door, localities) {
  const pin = locateOnStreet(street, door);
  const nearbyLocalities = sortByDistance(localities, pin).filter(
    locality => getDistanceMetres(locality, pin) <= SAME_SETTLEMENT_M,
  );
  const findName = field =>
    [...street, ...nearbyLocalities].find(point => point[field])?.[field] ??
    null;
  return {
    ...pin,
    street: findName('street_name'),
    locality: findName('neighbourhood_name'),
  };
}

/**
 * Searches the address table and the addresses of published places. A geocoder
 * is `{locate(address, {db, area})}`, resolving to `{pin, candidates}`. `pin` is
 * `{lat, lng, precision}` or null. If several streets fit, `candidates` has a
 * pin on each, with its `street` and `locality`; otherwise it is undefined.
 */
export const addressGeocoder = {
  async locate(text, { db, area }) {
    const address = parseAddress(text);
    if (!address.street) {
      return { pin: null };
    }
    const [points, localities] = await Promise.all([
      findStreetPoints(db, address.street),
      listLocalities(db),
    ]);
    const { center } = area;
    const streets = listMatchingStreets(
      filterByStreetType(points, address),
      address,
      { locality: findLocality(localities, address, area), center },
    );
    const likeliest = chooseStreet(streets, text, center);
    const pin = likeliest && locateOnStreet(likeliest, address.door);
    if (streets.length < 2) {
      return { pin };
    }
    const candidates = streets.map(street =>
      buildCandidate(street, address.door, localities),
    );
    return {
      pin,
      candidates: sortByDistance(candidates, center).slice(0, MAX_CANDIDATES),
    };
  },
};
