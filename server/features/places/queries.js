import { sql } from 'kysely';
import { fold } from '@civar/domain/text';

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

const published = db =>
  db.selectFrom('places').where('places.status', '=', 'published');

/** Published places as cards: no description, and the cover alone. */
export const selectCards = db =>
  published(db).select([
    ...SHARED_COLUMNS,
    sql`places.photos[:1]`.as('photos'),
  ]);

export const findPublishedPlace = (db, id) =>
  published(db).select(PLACE_COLUMNS).where('id', '=', id).executeTakeFirst();

/** The columns to write for some or all of a place's fields. */
export const placeRow = fields => ({
  ...fields,
  ...(fields.name !== undefined && { name_folded: fold(fields.name) }),
  ...(fields.description !== undefined && {
    description_folded: fold(fields.description),
  }),
});

export const insertPlaces = (db, places, now) =>
  db
    .insertInto('places')
    .values(places.map(place => ({ ...placeRow(place), updated_at: now })))
    .returning(PLACE_COLUMNS)
    .execute();
