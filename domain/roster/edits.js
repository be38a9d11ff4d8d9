import { getAreaDay } from '../areaTime.js';
import { moveShiftToDay } from './shiftTimes.js';

// Pure edits of the rows documented in `preview.js`. `indexes` selects the
// rows to change.

const updateRows = (rows, indexes, getChanges) => {
  const selected = new Set(indexes);
  return rows.map((row, index) =>
    selected.has(index) ? { ...row, ...getChanges(row) } : row,
  );
};

/**
 * Returns `index` and the indexes of the unskipped rows with an equal `key`
 * ('choice_key' or 'hours_key').
 */
export function findSimilarIndexes(rows, index, key) {
  const value = rows[index][key];
  const isSimilar = row => value && row[key] === value && !row.skipped;
  return [...rows.keys()].filter(
    other => other === index || isSimilar(rows[other]),
  );
}

export const setSkipped = (rows, indexes, skipped) =>
  updateRows(rows, indexes, () => ({ skipped }));

/** Assigns `pharmacy`, a candidate or a place card. */
export const setPharmacy = (rows, indexes, pharmacy) =>
  updateRows(rows, indexes, ({ candidates, problems }) => ({
    pharmacy_place_id: pharmacy.id,
    candidates: [
      pharmacy,
      ...candidates.filter(({ id }) => id !== pharmacy.id),
    ],
    problems: { ...problems, pharmacy: null },
  }));

const resolveShifts = (rows, indexes, getChanges) =>
  updateRows(rows, indexes, row => ({
    ...getChanges(row),
    hours_key: null,
    problems: { ...row.problems, shift: null },
  }));

/** Accepts the proposed times unchanged. */
export const confirmTimes = (rows, indexes) =>
  resolveShifts(rows, indexes, () => ({}));

/** Assigns values that passed `shiftSchema` to the row at `index`. */
export const setShift = (rows, index, { starts_at, ends_at, note = null }) =>
  resolveShifts(rows, [index], () => ({ starts_at, ends_at, note }));

/** Copies the wall-clock hours of `shift`. Each row keeps its start day. */
export const copyHours = (rows, indexes, shift, area) =>
  resolveShifts(rows, indexes, row =>
    moveShiftToDay(shift, getAreaDay(row.starts_at, area), area),
  );

/** Unassigns `pharmacyIds`, which are no longer published pharmacies. */
export const removePharmacies = (rows, pharmacyIds) =>
  rows.map(row =>
    pharmacyIds.includes(row.pharmacy_place_id)
      ? {
          ...row,
          pharmacy_place_id: null,
          candidates: row.candidates.filter(
            ({ id }) => !pharmacyIds.includes(id),
          ),
          problems: { ...row.problems, pharmacy: 'unknown_name' },
        }
      : row,
  );
