import { toMs } from './areaTime.js';
import { findNextShift, getDutyEnd, isShiftActive } from './duty.js';
import { createOpeningStateGetter } from './hours.js';

/**
 * Returns a function that maps a place to its opening state at `now`, with duty
 * shifts counted as opening hours. `onDuty` is set during a shift, and
 * `staysOpenForDuty` if a shift starts by closing time and ends after it.
 */
export function createPlaceStatusGetter(now, area, shifts) {
  const getOpeningState = createOpeningStateGetter(now, area);
  const rosterPlaceIds = new Set(shifts.map(shift => shift.pharmacy_place_id));

  return place => {
    const state = getOpeningState(place.hours);
    const shift =
      rosterPlaceIds.has(place.id) && findNextShift(shifts, place.id, now);
    if (!shift) {
      return state;
    }
    const dutyStart = toMs(shift.starts_at);
    const dutyEnd = getDutyEnd(shift, shifts);
    if (isShiftActive(shift, now)) {
      return { open: true, onDuty: true, changesAt: dutyEnd };
    }
    const changesAt = state?.changesAt ?? Infinity;
    if (!state || changesAt < dutyStart) {
      return state;
    }
    if (!state.open) {
      return { ...state, changesAt: dutyStart };
    }
    return changesAt < dutyEnd
      ? { open: true, staysOpenForDuty: true, changesAt: dutyEnd }
      : state;
  };
}
