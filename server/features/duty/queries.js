import { sql } from 'kysely';
import { equalsAny } from '../../platform/conditions.js';
import { buildRecordUpdate, getNextUpdatedAt } from '../../platform/records.js';
import { selectCards } from '../places/queries.js';

/** The shifts that touch a range, in order, each with its pharmacy's card. */
export async function listPublicShifts(db, from, to) {
  const shifts = await db
    .selectFrom('duty_shifts')
    .selectAll()
    .where('ends_at', '>', new Date(from))
    .where('starts_at', '<', new Date(to))
    .orderBy('starts_at')
    .orderBy('id')
    .execute();
  const ids = [...new Set(shifts.map(shift => shift.pharmacy_place_id))];
  const cards = await selectCards(db).where(equalsAny('id', ids)).execute();
  const pharmacies = new Map(cards.map(card => [card.id, card]));
  return shifts
    .map(shift => ({
      ...shift,
      pharmacy: pharmacies.get(shift.pharmacy_place_id),
    }))
    .filter(shift => shift.pharmacy);
}

export const insertShifts = (db, shifts, now) =>
  db
    .insertInto('duty_shifts')
    .values(shifts.map(shift => ({ ...shift, updated_at: now })))
    .returningAll()
    .execute();

export const findShift = (db, id) =>
  db
    .selectFrom('duty_shifts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

/** Lists the shifts that end after `from`, optionally of `pharmacyIds` only. */
export const listShiftTimesAfter = (db, from, pharmacyIds) =>
  db
    .selectFrom('duty_shifts')
    .select(['id', 'pharmacy_place_id', 'starts_at', 'ends_at'])
    .where('ends_at', '>', new Date(from))
    .$if(Boolean(pharmacyIds), select =>
      select.where(equalsAny('pharmacy_place_id', pharmacyIds)),
    )
    .orderBy('starts_at')
    .execute();

export const updateShiftRow = (db, id, fields, now) =>
  buildRecordUpdate(db, 'duty_shifts', id, fields, now)
    .returningAll()
    .executeTakeFirst();

const selectPharmacies = db =>
  selectCards(db).where(
    'category_id',
    'in',
    db.selectFrom('categories').select('id').where('kind', '=', 'pharmacy'),
  );

export const listPublishedPharmacies = db =>
  selectPharmacies(db).orderBy('name_folded').orderBy('id').execute();

/**
 * Locks those of `ids` that are published pharmacies, and gives them. Whoever
 * writes a shift holds this lock, so its pharmacy cannot be hidden or given
 * another shift meanwhile. Locking in id order rules out a deadlock.
 */
export async function lockPharmacies(trx, ids) {
  const rows = await selectPharmacies(trx)
    .where(equalsAny('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** Sets the phone, address and landmark of `places`. Absent fields are kept. */
export const updatePharmacyDetails = (db, places, now) =>
  sql`
    UPDATE places SET
      phone = coalesce(given.phone, places.phone),
      address = coalesce(given.address, places.address),
      landmark = coalesce(given.landmark, places.landmark),
      updated_at = ${getNextUpdatedAt(now)}
    FROM json_to_recordset(${JSON.stringify(places)})
      AS given (id uuid, phone text, address text, landmark text)
    WHERE places.id = given.id
  `.execute(db);
