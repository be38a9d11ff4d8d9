import { distanceBetween } from '@civar/domain/distance';
import { foldText } from '@civar/domain/text';
import { writeInBatches, acquireAdvisoryLock } from '../../../platform/bulk.js';
import { insertPlaces } from '../queries.js';

const SAME_PLACE_M = 50;
// A square this many degrees wide is over 50 m across wherever people live.
const SQUARE_DEGREES = 0.002;
const AROUND = [-1, 0, 1].flatMap(north =>
  [-1, 0, 1].map(east => [north, east]),
);

/** Drops each place whose name is already within 50 m, in `known` or above it. */
export function withoutDoubles(places, known) {
  const squares = new Map();
  const nameOf = place => foldText(place.name).replace(/[\s.,-]/g, '');
  const keyOf = (name, { lat, lng }, [north, east] = [0, 0]) =>
    `${Math.floor(lat / SQUARE_DEGREES) + north} ${Math.floor(lng / SQUARE_DEGREES) + east} ${name}`;

  function remember(place) {
    const key = keyOf(nameOf(place), place);
    squares.set(key, [...(squares.get(key) ?? []), place]);
  }

  known.forEach(remember);
  return places.filter(place => {
    const name = nameOf(place);
    const isDouble = AROUND.some(step =>
      squares
        .get(keyOf(name, place, step))
        ?.some(other => distanceBetween(place, other) <= SAME_PLACE_M),
    );
    if (!isDouble) {
      remember(place);
    }
    return !isDouble;
  });
}

/**
 * Publishes the places that the guide lacks, and gives how many those are. A
 * place that was hidden or moved to another category is still there.
 */
export const savePlaces = (db, places, { categoryId, dryRun, now }) =>
  db.transaction().execute(async trx => {
    await acquireAdvisoryLock(trx, 'import places');
    const known = await trx
      .selectFrom('places')
      .select(['name', 'lat', 'lng'])
      .execute();
    const fresh = withoutDoubles(places, known).map(place => ({
      ...place,
      category_id: categoryId,
      status: 'published',
    }));
    if (!dryRun) {
      await writeInBatches(fresh, batch => insertPlaces(trx, batch, now));
    }
    return fresh.length;
  });
