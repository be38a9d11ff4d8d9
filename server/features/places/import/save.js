import { getDistanceMetres } from '@civar/domain/distance';
import { foldText } from '@civar/domain/text';
import { writeInBatches } from '../../../platform/bulk.js';
import { acquireAdvisoryLock } from '../../../platform/locks.js';
import { insertPlaces } from '../queries.js';

const SAME_PLACE_M = 50;
// A grid cell is wider than SAME_PLACE_M at every inhabited latitude.
const CELL_DEGREES = 0.002;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap(north =>
  [-1, 0, 1].map(east => [north, east]),
);

/**
 * Removes `places` within 50 m of an `existing` or earlier one with the same
 * name.
 */
export function removeDuplicates(places, existing) {
  const placesByCell = new Map();
  const getNameKey = place => foldText(place.name).replace(/[\s.,-]/g, '');
  const getCellKey = (name, { lat, lng }, [north, east] = [0, 0]) =>
    `${Math.floor(lat / CELL_DEGREES) + north} ${Math.floor(lng / CELL_DEGREES) + east} ${name}`;

  function indexPlace(place) {
    const key = getCellKey(getNameKey(place), place);
    placesByCell.set(key, [...(placesByCell.get(key) ?? []), place]);
  }

  existing.forEach(indexPlace);
  return places.filter(place => {
    const name = getNameKey(place);
    const isDuplicate = NEIGHBOUR_OFFSETS.some(offset =>
      placesByCell
        .get(getCellKey(name, place, offset))
        ?.some(other => getDistanceMetres(place, other) <= SAME_PLACE_M),
    );
    if (!isDuplicate) {
      indexPlace(place);
    }
    return !isDuplicate;
  });
}

/**
 * Publishes the new `places` and returns their count. Hidden places and those
 * in other categories count as existing.
 */
export const savePlaces = (db, places, { categoryId, dryRun, now }) =>
  db.transaction().execute(async trx => {
    await acquireAdvisoryLock(trx, 'import places');
    const existing = await trx
      .selectFrom('places')
      .select(['name', 'lat', 'lng'])
      .execute();
    const newPlaces = removeDuplicates(places, existing).map(place => ({
      ...place,
      category_id: categoryId,
      status: 'published',
    }));
    if (!dryRun) {
      await writeInBatches(newPlaces, batch => insertPlaces(trx, batch, now));
    }
    return newPlaces.length;
  });
