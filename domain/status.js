import { isShiftActive, getDutyEnd } from './duty.js';
import { createOpeningStateGetter } from './hours.js';

/**
 * Returns a function that maps a place to its opening state at `now`, or to
 * `{open, onDuty, changesAt}` for a pharmacy on duty.
 */
export function createPlaceStatusGetter(now, area, shifts) {
  const getOpeningState = createOpeningStateGetter(now, area);
  const dutyEnds = new Map(
    shifts
      .filter(shift => isShiftActive(shift, now))
      .map(shift => [shift.pharmacy_place_id, getDutyEnd(shift, shifts)]),
  );
  return place =>
    dutyEnds.has(place.id)
      ? { open: true, onDuty: true, changesAt: dutyEnds.get(place.id) }
      : getOpeningState(place.hours);
}
