import { covers, dutyEnd } from './duty.js';
import { openingStateAt } from './hours.js';

/**
 * Makes a reader of any place's status at `now`: its opening state, or
 * `{open, onDuty, changesAt}` for a pharmacy on duty, whatever its hours say.
 */
export function placeStatusAt(now, area, shifts) {
  const openingState = openingStateAt(now, area);
  const dutyEnds = new Map(
    shifts
      .filter(shift => covers(shift, now))
      .map(shift => [shift.pharmacy_place_id, dutyEnd(shift, shifts)]),
  );
  return place =>
    dutyEnds.has(place.id)
      ? { open: true, onDuty: true, changesAt: dutyEnds.get(place.id) }
      : openingState(place.hours);
}
