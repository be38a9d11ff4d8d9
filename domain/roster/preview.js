import { createClashDetector } from './shiftClashes.js';

// `POST /duty-shifts/preview` returns `{rows, saved_shifts, sheet,
// hours_caption}`. The app edits `rows` with `edits.js`, renders
// `classifyRows(rows, saved_shifts)` and posts `buildBatch` of the result.
// Fields of a row:
//
//   line           source line; a line with two pharmacies or dates has two rows
//   name, when     source text of the pharmacy, and of the date and hours
//   status         matched, needs_choice, overlap, exists, invalid or skipped
//   reason         the problem to resolve next, or null
//   problems       `{pharmacy, shift}`: each a key of STATUS_BY_REASON or null
//   pharmacy_place_id, starts_at, ends_at, note
//                  null if unknown; with a shift problem, the times are proposed
//   candidates     `{id, name, address, landmark, phone, distance_m}`, ranked;
//                  includes a matched row's pharmacy
//   choice_key     equal for rows with equal name, phone, address and point
//   hours_key      equal for rows with the same ambiguous hours, or null
//   details        the row's phone, address and landmark
//   new_pharmacy   `{name, lat?, lng?}`, for adding the pharmacy to the guide
//   fill           the `details` that the pharmacy has no value for, or null
//   clash          the other shift's `{starts_at, ends_at}` and `id` or `line`

export const ROSTER_LIMITS = { megabytes: 2, rows: 5000 };

const STATUS_BY_REASON = {
  // Pharmacy problems.
  no_name: 'invalid',
  bad_coordinates: 'invalid',
  zero_coordinates: 'invalid',
  swapped_coordinates: 'invalid',
  unknown_name: 'needs_choice',
  several_fit: 'needs_choice',
  too_far: 'needs_choice',
  phone_of_another: 'needs_choice',
  namesakes_in_file: 'needs_choice',
  unsure_name: 'needs_choice',
  // Shift problems.
  no_date: 'invalid',
  bad_date: 'invalid',
  bad_time: 'invalid',
  ends_before_start: 'invalid',
  shift_too_long: 'invalid',
  long_note: 'invalid',
  month_first: 'needs_choice',
  wrong_weekday: 'needs_choice',
  unsure_date: 'needs_choice',
  time_in_note: 'needs_choice',
  time_in_caption: 'needs_choice',
  unsure_hours: 'needs_choice',
  unusual_length: 'needs_choice',
};

const UNRESOLVED_STATUSES = ['needs_choice', 'overlap', 'invalid'];

export const isUnresolved = row => UNRESOLVED_STATUSES.includes(row.status);

export const hasPharmacyReason = row =>
  row.reason !== null && row.reason === row.problems.pharmacy;

export const getRowPharmacy = row =>
  row.candidates.find(({ id }) => id === row.pharmacy_place_id);

/** Creates the row of a shift that was entered in the app. */
export const createRow = (line, pharmacy, { starts_at, ends_at }) => ({
  line,
  name: pharmacy.name,
  problems: { pharmacy: null, shift: null },
  pharmacy_place_id: pharmacy.id,
  starts_at,
  ends_at,
  note: null,
  candidates: [pharmacy],
  choice_key: String(line),
  hours_key: null,
  details: {},
});

/** Returns the `details` that `pharmacy` has no value for, or null if none. */
export function getMissingDetails(pharmacy, details) {
  const missing = Object.entries(details).filter(
    ([field, value]) => value && pharmacy && !pharmacy[field],
  );
  return missing.length > 0 ? Object.fromEntries(missing) : null;
}

function classifyRow(row, detectClash) {
  if (row.skipped) {
    return { status: 'skipped' };
  }
  const reasons = [row.problems.pharmacy, row.problems.shift].filter(Boolean);
  const reason =
    reasons.find(code => STATUS_BY_REASON[code] === 'invalid') ?? reasons[0];
  if (reason) {
    return { status: STATUS_BY_REASON[reason], reason };
  }
  const clash = detectClash(row);
  if (!clash) {
    return { status: 'matched' };
  }
  const { id, line, starts_at, ends_at } = clash.other;
  return { status: clash.status, clash: { id, line, starts_at, ends_at } };
}

/**
 * Returns `rows` with `status`, `reason`, `clash` and `fill` set. If two rows
 * overlap, the later one has the clash.
 */
export function classifyRows(rows, savedShifts) {
  const detectClash = createClashDetector(savedShifts);
  return rows.map(row => ({
    ...row,
    reason: null,
    clash: null,
    fill: getMissingDetails(getRowPharmacy(row), row.details),
    ...classifyRow(row, detectClash),
  }));
}

/** Merges the `fill` of classified `rows` by pharmacy. The first value wins. */
export function listFills(rows) {
  const fillsById = new Map();
  for (const { pharmacy_place_id: id, fill, skipped } of rows) {
    if (fill && !skipped) {
      fillsById.set(id, {
        pharmacy_place_id: id,
        ...fill,
        ...fillsById.get(id),
      });
    }
  }
  return [...fillsById.values()];
}

/**
 * Returns the body of `POST /duty-shifts/batch` for classified `rows`, or null
 * while any row is unresolved.
 */
export function buildBatch(rows) {
  if (rows.some(isUnresolved)) {
    return null;
  }
  return {
    shifts: rows
      .filter(row => row.status === 'matched')
      .map(({ pharmacy_place_id, starts_at, ends_at, note }) => ({
        pharmacy_place_id,
        starts_at,
        ends_at,
        note,
      })),
    fills: listFills(rows),
  };
}
