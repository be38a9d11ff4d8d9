import { toMs } from '@civar/domain/areaTime';
import { lackingDetails } from '@civar/domain/rosterPreview';
import { shiftSchema } from '@civar/domain/schemas/shift';
import { validate } from '@civar/domain/schemas/validate';
import { clashFinder } from '@civar/domain/shiftClashes';
import { writeInBatches } from '../../platform/bulk.js';
import { requireFound, createValidationError } from '../../platform/errors.js';
import { lockRecord } from '../../platform/records.js';
import {
  findShift,
  insertShifts,
  lockPharmacies,
  shiftTimesAfter,
  updateDetails,
  updateShift,
} from './queries.js';

const pharmacyIdOf = row => row.pharmacy_place_id;

/**
 * What stands in each shift's way, if anything: `fields`, and for an overlap the
 * `clash` (a saved shift, or one of `shifts` with its `index`) and whether that
 * `isSame`. The shift with the id `replacing` is not in the way.
 */
async function findObstacles(trx, shifts, pharmacies, replacing) {
  const from = Math.min(...shifts.map(shift => toMs(shift.starts_at)));
  const saved =
    shifts.length > 0
      ? await shiftTimesAfter(trx, from, [...pharmacies.keys()])
      : [];
  const clashOf = clashFinder(saved.filter(({ id }) => id !== replacing));
  return shifts.map((shift, index) => {
    if (!pharmacies.has(shift.pharmacy_place_id)) {
      return { index, fields: { pharmacy_place_id: 'not_a_pharmacy' } };
    }
    const { status, other: clash } = clashOf({ ...shift, index }) ?? {};
    return (
      clash && {
        index,
        fields: { starts_at: 'overlap' },
        clash,
        isSame: status === 'exists',
      }
    );
  });
}

async function checkShift(trx, shift, pharmacies, replacing) {
  const [obstacle] = await findObstacles(trx, [shift], pharmacies, replacing);
  if (obstacle) {
    throw createValidationError(obstacle.fields, { clash: obstacle.clash });
  }
}

export const addShift = ({ db, clock }, shift) =>
  db.transaction().execute(async trx => {
    const pharmacies = await lockPharmacies(trx, [shift.pharmacy_place_id]);
    await checkShift(trx, shift, pharmacies);
    return (await insertShifts(trx, [shift], clock.now()))[0];
  });

export const changeShift = ({ db, clock }, id, changes) =>
  db.transaction().execute(async trx => {
    // The place is locked before its shift, as it is when a place is deleted.
    const { pharmacy_place_id } = {
      ...requireFound(await findShift(trx, id)),
      ...changes,
    };
    const pharmacies = await lockPharmacies(trx, [pharmacy_place_id]);
    const before = await lockRecord(trx, 'duty_shifts', id, changes.updated_at);
    const { value: shift, fields } = validate(shiftSchema, {
      pharmacy_place_id,
      starts_at: before.starts_at.toISOString(),
      ends_at: before.ends_at.toISOString(),
      ...changes,
    });
    if (fields) {
      throw createValidationError(fields);
    }
    await checkShift(trx, shift, pharmacies, id);
    return updateShift(trx, id, shift, clock.now());
  });

/** Refuses a whole batch for its wrong `rows`, each `{index, fields, clash?}`. */
export function refuseRows(rows) {
  if (rows.length > 0) {
    throw createValidationError(
      { shifts: Object.values(rows[0].fields)[0] },
      { rows },
    );
  }
}

/** For each pharmacy that lacks some of what `fills` offer, its id and those. */
function gapsFilledBy(fills, pharmacies) {
  const offers = new Map(
    fills.map(({ pharmacy_place_id: id, ...details }) => [id, details]),
  );
  return [...offers].flatMap(([id, details]) => {
    const lacking = lackingDetails(pharmacies.get(id), details);
    return lacking ? [{ id, ...lacking }] : [];
  });
}

/** Saves every shift or none. One that is already there is left as it is. */
export const addBatch = ({ db, clock }, { shifts, fills }) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const pharmacies = await lockPharmacies(
      trx,
      [...shifts, ...fills].map(pharmacyIdOf),
    );
    const obstacles = await findObstacles(trx, shifts, pharmacies);
    refuseRows(
      obstacles
        .filter(obstacle => obstacle && !obstacle.isSame)
        .map(({ isSame, ...row }) => row),
    );

    const fresh = shifts.filter((_, index) => !obstacles[index]);
    const items = await writeInBatches(fresh, batch =>
      insertShifts(trx, batch, now),
    );
    const filled = gapsFilledBy(fills, pharmacies);
    await updateDetails(trx, filled, now);
    return {
      items,
      added: items.length,
      existing: shifts.length - items.length,
      filled: filled.length,
    };
  });
