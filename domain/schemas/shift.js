import * as v from 'valibot';
import { DAY } from '../areaTime.js';
import { MAX_SHIFT_DAYS, getShiftDuration } from '../roster/shiftTimes.js';
import { id, instant, line, orNull } from './fields.js';

export const MAX_SHIFT_NOTE_LENGTH = 300;

const fields = v.object({
  pharmacy_place_id: id,
  starts_at: instant,
  ends_at: instant,
  note: v.optional(orNull(line(MAX_SHIFT_NOTE_LENGTH))),
});

export const shiftSchema = v.pipe(
  fields,
  v.forward(
    v.check(shift => shift.ends_at > shift.starts_at, 'ends_before_start'),
    ['ends_at'],
  ),
  v.forward(
    v.check(
      shift => getShiftDuration(shift) <= MAX_SHIFT_DAYS * DAY,
      `shift_too_long:${MAX_SHIFT_DAYS}`,
    ),
    ['ends_at'],
  ),
);

/** The body of a PUT. The changed shift must pass `shiftSchema` as well. */
export const shiftChangesSchema = v.partial(
  v.object({ ...fields.entries, updated_at: instant }),
);
