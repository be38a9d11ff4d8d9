import { sql } from 'kysely';
import { tokenizeQuery } from '@civar/domain/text';
import { countRows, getNextUpdatedAt } from '../../../platform/records.js';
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

export const matchesPlaceName =
  (query = '') =>
  eb =>
    eb.and(
      tokenizeQuery(query).map(
        word => sql`strpos(places.name_folded, ${word}) > 0`,
      ),
    );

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
  db
    .updateTable('places')
    .set({ ...toPlaceRow(fields), updated_at: getNextUpdatedAt(now) })
    .where('id', '=', id)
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
