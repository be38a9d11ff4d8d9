import { sql } from 'kysely';
import { equalsAny } from '../../platform/conditions.js';
import { buildRecordUpdate, getNextUpdatedAt } from '../../platform/records.js';
import { lockPlaces } from '../places/manage/queries.js';
import { selectCards } from '../places/queries.js';

/** Lists the shifts that overlap a range, whatever their pharmacy's status. */
export const listShifts = (db, from, to) =>
  db
    .selectFrom('duty_shifts')
    .selectAll()
    .where('ends_at', '>', new Date(from))
    .where('starts_at', '<', new Date(to))
    .orderBy('starts_at')
    .orderBy('id')
    .execute();

export const getPharmacyIds = shifts => [
  ...new Set(shifts.map(shift => shift.pharmacy_place_id)),
];

/** Adds each shift's `pharmacy` card, and drops shifts of unpublished places. */
export async function attachPharmacies(db, shifts) {
  const cards = await selectCards(db)
    .where(equalsAny('id', getPharmacyIds(shifts)))
    .execute();
  const cardsById = new Map(cards.map(card => [card.id, card]));
  return shifts
    .map(shift => ({
      ...shift,
      pharmacy: cardsById.get(shift.pharmacy_place_id),
    }))
    .filter(shift => shift.pharmacy);
}

export const listPublicShifts = async (db, from, to) =>
  attachPharmacies(db, await listShifts(db, from, to));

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
 * Locks the places `ids` and returns the published pharmacies among them, by id.
 * Every writer of shifts holds this lock, so a pharmacy cannot be hidden or
 * given another shift concurrently.
 */
export async function lockPharmacies(trx, ids) {
  await lockPlaces(trx, equalsAny('id', ids));
  // A separate statement also sees a category that changed during the wait.
  const rows = await selectPharmacies(trx)
    .where(equalsAny('id', ids))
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
