import sharp from 'sharp';
import { WEEKDAYS } from '@civar/domain/hours';
import { insertShifts } from '../../../server/features/duty/queries.js';
import { storeImage } from '../../../server/features/images/store.js';
import { insertPlaces } from '../../../server/features/places/queries.js';
import { CENTER, at } from '../area.js';

/** Publishes places at the centre, unless their fields say otherwise. */
export async function addPlaces(town, slug, places) {
  const category = await town.db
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
  return town.saved(insertPlaces(town.db, rows, town.clock.now()));
}

export const addPlace = async (town, slug, fields) =>
  (await addPlaces(town, slug, [fields]))[0];

/** `from` and `to` are like '2026-10-15 09:00', in the area's zone. */
export async function addShift(town, pharmacy, from, to, note) {
  const shift = {
    pharmacy_place_id: pharmacy.id,
    starts_at: at(from),
    ends_at: at(to),
    note,
  };
  return (
    await town.saved(insertShifts(town.db, [shift], town.clock.now()))
  )[0];
}

export const plainPicture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const addImage = async town =>
  storeImage(town.db, await plainPicture().png().toBuffer(), town.clock.now());

export const everyDay = (open, close) =>
  Object.fromEntries(WEEKDAYS.map(day => [day, [{ open, close }]]));
