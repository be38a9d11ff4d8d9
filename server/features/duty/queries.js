import { selectCards } from '../places/queries.js';

/** The shifts that touch a range, in order, each with its pharmacy's card. */
export async function shiftsTouching(db, from, to) {
  const shifts = await db
    .selectFrom('duty_shifts')
    .selectAll()
    .where('ends_at', '>', new Date(from))
    .where('starts_at', '<', new Date(to))
    .orderBy('starts_at')
    .orderBy('id')
    .execute();
  const ids = [...new Set(shifts.map(shift => shift.pharmacy_place_id))];
  const cards = await selectCards(db)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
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
