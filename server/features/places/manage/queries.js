import { containsAllWords } from '../../../platform/conditions.js';
import { buildRecordUpdate, countRows } from '../../../platform/records.js';
import { PLACE_COLUMNS, toPlaceRow } from '../queries.js';

/** A condition on `places`: an admin manages all, and an owner their own. */
export const isManagedBy = member => eb =>
  member.role === 'admin'
    ? eb.lit(true)
    : eb(
        'places.id',
        'in',
        eb
          .selectFrom('place_owners')
          .select('place_owners.place_id')
          .where('user_id', '=', member.id),
      );

export const matchesPlaceName = query =>
  containsAllWords(['places.name_folded'], query);

export const selectManagedPlaces = (db, member, { q, status } = {}) =>
  db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .select(eb =>
      eb
        .exists(
          eb
            .selectFrom('pending_edits')
            .whereRef('place_id', '=', 'places.id')
            .where('pending_edits.status', '=', 'pending'),
        )
        .as('has_pending_edit'),
    )
    .where(isManagedBy(member))
    .where(matchesPlaceName(q))
    .$if(Boolean(status), select => select.where('status', '=', status))
    .orderBy('name_folded')
    .orderBy('id');

export const countManagedPlaces = async ({ db }, member) => ({
  published_place_count: await countRows(
    selectManagedPlaces(db, member, { status: 'published' }),
  ),
});

export const findPlace = (db, id) =>
  db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();

export const updatePlaceRow = (db, id, fields, now) =>
  buildRecordUpdate(db, 'places', id, toPlaceRow(fields), now)
    .returning(PLACE_COLUMNS)
    .executeTakeFirst();

export const listOwners = (db, placeId) =>
  db
    .selectFrom('place_owners')
    .innerJoin('profiles', 'profiles.id', 'user_id')
    .select(['id', 'email', 'display_name'])
    .where('place_id', '=', placeId)
    .orderBy('email')
    .execute();

export async function isPlaceOwner(db, placeId, userId) {
  const row = await db
    .selectFrom('place_owners')
    .select('user_id')
    .where('place_id', '=', placeId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return Boolean(row);
}

/** Locks the matching places and returns their ids. Id order prevents deadlocks. */
export async function lockPlaces(trx, condition) {
  const places = await trx
    .selectFrom('places')
    .select('id')
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return places.map(({ id }) => id);
}
