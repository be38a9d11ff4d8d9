import { toMs } from '@civar/domain/areaTime';
import { getMissingDetails } from '@civar/domain/roster/preview';
import { shiftSchema } from '@civar/domain/schemas/shift';
import { validate } from '@civar/domain/schemas/validate';
import { createClashDetector } from '@civar/domain/roster/shiftClashes';
import { writeInBatches } from '../../platform/bulk.js';
import { requireFound, createValidationError } from '../../platform/errors.js';
import { lockRecord } from '../../platform/locks.js';
import {
  findShift,
  getPharmacyIds,
  insertShifts,
  listShiftTimesAfter,
  lockPharmacies,
  updatePharmacyDetails,
  updateShiftRow,
} from './queries.js';

/**
 * Returns each shift's violation, if any: `{index, fields}`, and for an overlap
 * `clash` (a saved shift, or one of `shifts` with its `index`) and `isSame`
 * (equal times). The saved shift `replacedId` is ignored.
 */
async function findViolations(trx, shifts, pharmacies, replacedId) {
  const from = Math.min(...shifts.map(shift => toMs(shift.starts_at)));
  const saved =
    shifts.length > 0
      ? await listShiftTimesAfter(trx, from, [...pharmacies.keys()])
      : [];
  const detectClash = createClashDetector(
    saved.filter(({ id }) => id !== replacedId),
  );
  return shifts.map((shift, index) => {
    if (!pharmacies.has(shift.pharmacy_place_id)) {
      return { index, fields: { pharmacy_place_id: 'not_a_pharmacy' } };
    }
    const { status, other: clash } = detectClash({ ...shift, index }) ?? {};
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

async function requireNoViolation(trx, shift, pharmacies, replacedId) {
  const [violation] = await findViolations(
    trx,
    [shift],
    pharmacies,
    replacedId,
  );
  if (violation) {
    throw createValidationError(violation.fields, { clash: violation.clash });
  }
}

export const createShift = ({ db, clock }, shift) =>
  db.transaction().execute(async trx => {
    const pharmacies = await lockPharmacies(trx, [shift.pharmacy_place_id]);
    await requireNoViolation(trx, shift, pharmacies);
    return (await insertShifts(trx, [shift], clock.now()))[0];
  });

export const updateShift = ({ db, clock }, id, changes) =>
  db.transaction().execute(async trx => {
    // Locks the place before its shift: the lock order of place deletion.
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
    await requireNoViolation(trx, shift, pharmacies, id);
    return updateShiftRow(trx, id, shift, clock.now());
  });

/** Throws a 422 that lists `rows`, each `{index, fields, clash?}`, if any. */
export function rejectInvalidRows(rows) {
  if (rows.length > 0) {
    throw createValidationError(
      { shifts: Object.values(rows[0].fields)[0] },
      { rows },
    );
  }
}

/**
 * Returns `{id, ...details}` for the `fills` values that a pharmacy has no
 * value for.
 */
function listMissingDetails(fills, pharmacies) {
  const detailsById = new Map(
    fills.map(({ pharmacy_place_id: id, ...details }) => [id, details]),
  );
  return [...detailsById].flatMap(([id, details]) => {
    const missing = getMissingDetails(pharmacies.get(id), details);
    return missing ? [{ id, ...missing }] : [];
  });
}

/**
 * Inserts all `shifts` or none. Existing identical shifts are left unchanged.
 */
export const createShiftBatch = ({ db, clock }, { shifts, fills }) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const pharmacies = await lockPharmacies(
      trx,
      getPharmacyIds([...shifts, ...fills]),
    );
    const violations = await findViolations(trx, shifts, pharmacies);
    rejectInvalidRows(
      violations
        .filter(violation => violation && !violation.isSame)
        .map(({ isSame, ...row }) => row),
    );

    const newShifts = shifts.filter((_, index) => !violations[index]);
    const items = await writeInBatches(newShifts, batch =>
      insertShifts(trx, batch, now),
    );
    const filled = listMissingDetails(fills, pharmacies);
    await updatePharmacyDetails(trx, filled, now);
    return {
      items,
      added: items.length,
      existing: shifts.length - items.length,
      filled: filled.length,
    };
  });
