import * as v from 'valibot';
import { ATTENDANCE_STATES } from '../events.js';

/** At least one field is required. A null `state` withdraws the answer. */
export const attendanceSchema = v.pipe(
  v.object({
    state: v.nullish(v.picklist(ATTENDANCE_STATES)),
    following: v.optional(v.boolean()),
  }),
  v.forward(
    v.check(
      ({ state, following }) => state !== undefined || following !== undefined,
      'required',
    ),
    ['state'],
  ),
);
