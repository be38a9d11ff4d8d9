import { sql } from 'kysely';
import { getNextUpdatedAt } from '../../platform/records.js';
import { selectCards } from '../places/queries.js';

const among = (column, ids) => eb => eb(column, '=', eb.fn.any(eb.val(ids)));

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
  const cards = await selectCards(db).where(among('id', ids)).execute();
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

/** The times of the shifts that end after `from`, of some pharmacies or of all. */
export const listShiftTimesAfter = (db, from, pharmacyIds) =>
  db
    .selectFrom('duty_shifts')
    .select(['id', 'pharmacy_place_id', 'starts_at', 'ends_at'])
    .where('ends_at', '>', new Date(from))
    .$if(Boolean(pharmacyIds), select =>
      select.where(among('pharmacy_place_id', pharmacyIds)),
    )
    .orderBy('starts_at')
    .execute();

export const updateShiftRow = (db, id, fields, now) =>
  db
    .updateTable('duty_shifts')
    .set({ ...fields, updated_at: getNextUpdatedAt(now) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const deleteShift = (db, id) =>
  db
    .deleteFrom('duty_shifts')
    .where('id', '=', id)
    .returning('id')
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
    .where(among('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** Sets the phone, address or landmark of each place; what is left out stays. */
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
