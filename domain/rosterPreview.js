import { clashFinder } from './shiftClashes.js';

// `POST /duty-shifts/preview` gives `{rows, saved_shifts, sheet}`. The preview
// screen mends rows with the functions below (or sets `skipped`), shows
// `judgeRows(rows, saved_shifts)`, and posts `batchOf` those. A row holds:
//
//   line           in the file; a line that names two pharmacies gives two rows
//   name, when     the pharmacy, and the date and hours, as written
//   status         matched, needs_choice, overlap, exists, invalid or skipped
//   reason         what to mend next, from the lists below, or null
//   problems       `{pharmacy, shift}`: each a reason or null
//   pharmacy_place_id, starts_at, ends_at, note
//                  null where unknown; with a shift problem, times are a proposal
//   candidates     `{id, name, address, landmark, phone, distance_m}`, best first;
//                  a matched row's pharmacy is among them
//   choice_key     equal in rows whose name, phone, address and point agree
//   hours_key      equal in the rows whose hours are in the same doubt, or null
//   details, fill  the row's phone, address and landmark; those its pharmacy lacks
//   clash          the other shift's `{starts_at, ends_at}` with its `id` or `line`

export const ROSTER_LIMITS = { megabytes: 2, rows: 5000 };

/** Mended by `choosePharmacy`. Each maps to the status that it gives. */
const PHARMACY_REASONS = {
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
};

/** Mended by `setShift`. */
const SHIFT_REASONS = {
  no_date: 'invalid',
  bad_date: 'invalid',
  bad_time: 'invalid',
  ends_before_start: 'invalid',
  long_note: 'invalid',
  month_first: 'needs_choice',
  wrong_weekday: 'needs_choice',
  unsure_date: 'needs_choice',
  time_in_note: 'needs_choice',
  unsure_hours: 'needs_choice',
  unusual_length: 'needs_choice',
};

const STATUS_BY_REASON = { ...PHARMACY_REASONS, ...SHIFT_REASONS };

/** Those of `details` that the pharmacy lacks, or null if there are none. */
export function lackingDetails(pharmacy, details) {
  const lacking = Object.entries(details).filter(
    ([field, value]) => value && pharmacy && !pharmacy[field],
  );
  return lacking.length > 0 ? Object.fromEntries(lacking) : null;
}

function verdictOn(row, clashOf) {
  const reasons = [row.problems.pharmacy, row.problems.shift].filter(Boolean);
  const reason =
    reasons.find(code => STATUS_BY_REASON[code] === 'invalid') ?? reasons[0];
  if (row.skipped) {
    return { status: 'skipped' };
  }
  if (reason) {
    return { status: STATUS_BY_REASON[reason], reason };
  }
  const clash = clashOf(row);
  if (!clash) {
    return { status: 'matched' };
  }
  const { id, line, starts_at, ends_at } = clash.other;
  return { status: clash.status, clash: { id, line, starts_at, ends_at } };
}

/** Sets `status`, `reason`, `clash` and `fill`. Of two rows, the later clashes. */
export function judgeRows(rows, savedShifts) {
  const clashOf = clashFinder(savedShifts);
  return rows.map(row => ({
    ...row,
    reason: null,
    clash: null,
    fill: lackingDetails(
      row.candidates.find(({ id }) => id === row.pharmacy_place_id),
      row.details,
    ),
    ...verdictOn(row, clashOf),
  }));
}

/**
 * Gives a candidate or a place card to a row and, unless `alone`, to the rows
 * that mean the same pharmacy.
 */
export const choosePharmacy = (rows, index, pharmacy, { alone } = {}) =>
  rows.map((row, at) =>
    at === index || (!alone && row.choice_key === rows[index].choice_key)
      ? {
          ...row,
          pharmacy_place_id: pharmacy.id,
          candidates: row.candidates.some(({ id }) => id === pharmacy.id)
            ? row.candidates
            : [pharmacy, ...row.candidates],
          problems: { ...row.problems, pharmacy: null },
        }
      : row,
  );

/**
 * Gives a row the `{starts_at, ends_at, note}` that passed `shiftSchema`. Taking
 * its proposed times also takes those of the rows that are in the same doubt.
 */
export function setShift(rows, index, { starts_at, ends_at, note = null }) {
  const mended = rows[index];
  const asProposed =
    starts_at === mended.starts_at && ends_at === mended.ends_at;
  return rows.map(row => {
    const settled = { ...row, problems: { ...row.problems, shift: null } };
    if (row === mended) {
      return { ...settled, starts_at, ends_at, note, hours_key: null };
    }
    return asProposed && row.hours_key && row.hours_key === mended.hours_key
      ? settled
      : row;
  });
}

/**
 * The body of `POST /duty-shifts/batch` for judged rows, or null while any is
 * neither mended nor skipped. Leave `fills` out if the editor declines them.
 */
export function batchOf(rows) {
  const kept = rows.filter(row => row.status !== 'skipped');
  if (kept.some(row => row.status !== 'matched' && row.status !== 'exists')) {
    return null;
  }
  const fills = new Map();
  for (const { pharmacy_place_id: id, fill } of kept.filter(row => row.fill)) {
    fills.set(id, { pharmacy_place_id: id, ...fill, ...fills.get(id) });
  }
  return {
    shifts: kept
      .filter(row => row.status === 'matched')
      .map(({ pharmacy_place_id, starts_at, ends_at, note }) => ({
        pharmacy_place_id,
        starts_at,
        ends_at,
        note,
      })),
    fills: [...fills.values()],
  };
}
