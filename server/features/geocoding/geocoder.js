import { localityKey, parseAddress } from './addressText.js';
import { pinOn } from './pin.js';
import { addressesOn, localities, placesMentioning } from './queries.js';
import { chooseStreet } from './streets.js';

async function marksNamed(db, street) {
  const [listed, places] = await Promise.all([
    addressesOn(db, street),
    placesMentioning(db, street),
  ]);
  const placed = places.map(({ address, ...point }) => ({
    ...parseAddress(address),
    ...point,
    isPlace: true,
  }));
  return [...listed, ...placed.filter(mark => mark.street === street)];
}

/** A boulevard is not the avenue of that name, and a bare name may be neither. */
function ofSameType(marks, { street_type, door }) {
  const same = marks.filter(mark => mark.street_type === street_type);
  const types = new Set(marks.map(mark => mark.street_type).filter(Boolean));
  if (street_type) {
    // Some registers give their streets no type at all.
    return types.size > 0 ? same : marks.filter(mark => mark.door);
  }
  return door && types.size < 2 ? marks : same.filter(mark => !mark.isPlace);
}

async function localityOf(db, { neighbourhood, after }, area) {
  const known = await localities(db);
  const town = { ...area.center, neighbourhood: localityKey(area.name) };
  const named = [neighbourhood, ...after]
    .map(key => [town, ...known].filter(place => place.neighbourhood === key))
    .find(places => places.length > 0);
  return named?.length === 1 && named[0] !== town ? named[0] : null;
}

/**
 * Searches the address table and the addresses of published places. A geocoder
 * is `{locate(address, {db, area})}`, giving `{lat, lng, precision}` or null.
 */
export const addressGeocoder = {
  async locate(text, { db, area }) {
    const address = parseAddress(text);
    if (!address.street) {
      return null;
    }
    const [marks, locality] = await Promise.all([
      marksNamed(db, address.street),
      localityOf(db, address, area),
    ]);
    const street = chooseStreet(ofSameType(marks, address), address, {
      locality,
      center: area.center,
    });
    return street && pinOn(street, address.door);
  },
};
