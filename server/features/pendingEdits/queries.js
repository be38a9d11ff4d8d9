import { sql } from 'kysely';
import {
  buildRecordUpdate,
  countRows,
  getNextUpdatedAt,
} from '../../platform/records.js';
import { isManagedBy, matchesPlaceName } from '../places/manage/queries.js';

// Until the decision stores them, the previous values are the place's current ones.
const previousColumn = sql`coalesce(previous, (
  SELECT jsonb_object_agg(field, to_jsonb(places) -> field)
  FROM jsonb_object_keys(changes) AS field
))`.as('previous');

const placeColumn = sql`json_build_object(
  'name', places.name, 'category_id', places.category_id, 'photos', places.photos[:1]
)`.as('place');

/** Selects the edits that `member` may read, pending first and then newest first. */
export const selectEdits = (db, member, { q, status } = {}) =>
  db
    .selectFrom('pending_edits as edits')
    .innerJoin('places', 'places.id', 'place_id')
    .innerJoin('profiles', 'profiles.id', 'submitted_by')
    .select(['edits.id', 'place_id', 'submitted_by', 'changes', 'note'])
    .select(['edits.status', 'edits.created_at', 'edits.updated_at'])
    .select([previousColumn, placeColumn, 'display_name as submitter_name'])
    .where(isManagedBy(member))
    .where(matchesPlaceName(q))
    .$if(member.role !== 'admin', select =>
      select.where('submitted_by', '=', member.id),
    )
    .$if(Boolean(status), select => select.where('edits.status', '=', status))
    .orderBy(sql`edits.status = 'pending'`, 'desc')
    .orderBy('edits.created_at', 'desc')
    .orderBy('edits.id');

export const findEdit = (db, member, id) =>
  selectEdits(db, member).where('edits.id', '=', id).executeTakeFirst();

export const countPendingEdits = async ({ db }, member) => ({
  pending_edit_count: await countRows(
    selectEdits(db, member, { status: 'pending' }),
  ),
});

export const insertEdit = (db, edit, now) =>
  db
    .insertInto('pending_edits')
    .values({ ...edit, created_at: now, updated_at: now })
    .returning('id')
    .executeTakeFirst();

export const updateEditRow = (db, id, fields, now) =>
  buildRecordUpdate(db, 'pending_edits', id, fields, now).execute();

/**
 * Removes `fields` from one member's pending edits of a place, and deletes the
 * edits that become empty. Returns true if any edit had one of them.
 */
export async function removePendingFields(trx, origin, fields, now) {
  const isPendingFromOrigin = eb => eb.and({ ...origin, status: 'pending' });
  const { numUpdatedRows } = await trx
    .updateTable('pending_edits')
    .set({
      changes: sql`changes - ${fields}::text[]`,
      updated_at: getNextUpdatedAt(now),
    })
    .where(isPendingFromOrigin)
    .where(sql`changes ?| ${fields}::text[]`)
    .executeTakeFirst();
  await trx
    .deleteFrom('pending_edits')
    .where(isPendingFromOrigin)
    .where('changes', '=', '{}')
    .execute();
  return numUpdatedRows > 0;
}

export const deleteEditsOfFormerOwners = (trx, placeId) =>
  trx
    .deleteFrom('pending_edits')
    .where('place_id', '=', placeId)
    .where('status', '=', 'pending')
    .where(
      'submitted_by',
      'not in',
      trx
        .selectFrom('place_owners')
        .select('user_id')
        .where('place_id', '=', placeId),
    )
    .execute();
