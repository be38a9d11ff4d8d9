import sharp from 'sharp';
import { WEEKDAYS } from '@civar/domain/hours';
import { insertShifts } from '../../../server/features/duty/queries.js';
import { storeImage } from '../../../server/features/images/store.js';
import { insertPlaces } from '../../../server/features/places/queries.js';
import { CENTER, parseAreaTime } from '../area.js';

/** Publishes places at the centre, unless their fields say otherwise. */
export async function addPlaces(server, slug, places) {
  const category = await server.db
    .selectFrom('categories')
    .select('id')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow();
  const rows = places.map(fields => ({
    category_id: category.id,
    status: 'published',
    ...CENTER,
    ...fields,
  }));
  return server.awaitWrite(insertPlaces(server.db, rows, server.clock.now()));
}

export const addPlace = async (server, slug, fields) =>
  (await addPlaces(server, slug, [fields]))[0];

/** `from` and `to` are like '2026-10-15 09:00', in the area's zone. */
export async function addShift(server, pharmacy, from, to, note) {
  const shift = {
    pharmacy_place_id: pharmacy.id,
    starts_at: parseAreaTime(from),
    ends_at: parseAreaTime(to),
    note,
  };
  return (
    await server.awaitWrite(
      insertShifts(server.db, [shift], server.clock.now()),
    )
  )[0];
}

export const createSolidImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const addImage = async server =>
  storeImage(
    server.db,
    await createSolidImage().png().toBuffer(),
    server.clock.now(),
  );

export const createDailyHours = (open, close) =>
  Object.fromEntries(WEEKDAYS.map(day => [day, [{ open, close }]]));
