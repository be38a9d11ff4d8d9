import { sql } from 'kysely';
import { foldText } from '@civar/domain/text';

const SHARED_COLUMNS = [
  'id',
  'category_id',
  'name',
  'address',
  'landmark',
  'lat',
  'lng',
  'phone',
  'website',
  'hours',
  'status',
  'rating_avg',
  'rating_count',
  'updated_at',
].map(column => `places.${column}`);

export const PLACE_COLUMNS = [
  ...SHARED_COLUMNS,
  'places.description',
  'places.photos',
];

const selectPublished = db =>
  db.selectFrom('places').where('places.status', '=', 'published');

/** Published places as cards: no description, and the cover alone. */
export const selectCards = db =>
  selectPublished(db).select([
    ...SHARED_COLUMNS,
    sql`places.photos[:1]`.as('photos'),
  ]);

/**
 * Returns the JSON text `[[id, average, count]]` for the places of a category
 * whose id starts with `idPrefix`. One text value is much cheaper to transfer
 * and digest than many rows.
 */
export async function readRatingsJson(db, categoryId, idPrefix) {
  const entry = sql`json_build_array(id, rating_avg, rating_count)`;
  const { json } = await selectPublished(db)
    .select(sql`json_agg(${entry} ORDER BY id)::text`.as('json'))
    .where('category_id', '=', categoryId)
    .where(sql`left(id::text, 1)`, '=', idPrefix)
    .executeTakeFirst();
  return json ?? '[]';
}

export const findPublishedPlace = (db, id) =>
  selectPublished(db)
    .select(PLACE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();

/** The columns to write for some or all of a place's fields. */
export const toPlaceRow = fields => ({
  ...fields,
  ...(fields.name !== undefined && { name_folded: foldText(fields.name) }),
  ...(fields.description !== undefined && {
    description_folded: foldText(fields.description),
  }),
});

export const insertPlaces = (db, places, now) =>
  db
    .insertInto('places')
    .values(places.map(place => ({ ...toPlaceRow(place), updated_at: now })))
    .returning(PLACE_COLUMNS)
    .execute();
