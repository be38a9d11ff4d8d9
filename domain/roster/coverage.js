import { addCalendarDays, getAreaDay, toInstant, toMs } from '../areaTime.js';
import { ROSTER_DAYS, isShiftActive } from '../duty.js';

/** How many days ahead the roster editor shows. */
export const MAX_PLANNED_DAYS = 730;

// Night-only rosters have a gap every afternoon, so only this time is checked.
const NIGHT_CHECK_TIME = '03:00';

const getLatestEnd = shifts =>
  shifts.reduce((latest, shift) => Math.max(latest, toMs(shift.ends_at)), 0);

/** `shifts` must include those that touch `day` or the following night. */
function describeDay(day, shifts, now, area) {
  const nextDay = addCalendarDays(day);
  const start = toInstant(day, '00:00', area);
  const end = toInstant(nextDay, '00:00', area);
  const night = toInstant(nextDay, NIGHT_CHECK_TIME, area);
  const belongsToDay = shift =>
    toMs(shift.starts_at) < end &&
    (toMs(shift.starts_at) >= start || toMs(shift.ends_at) >= end);
  const dayShifts = shifts.filter(belongsToDay);
  const isCovered = dayShifts.length > 0;
  const hasNightGap =
    isCovered && !shifts.some(shift => isShiftActive(shift, night));
  const isToday = start <= toMs(now);
  return {
    day,
    shifts: shifts.filter(
      shift => belongsToDay(shift) || (isToday && isShiftActive(shift, now)),
    ),
    isCovered,
    nightGapFrom: hasNightGap ? getLatestEnd(dayShifts) : null,
  };
}

/**
 * Returns `{day, shifts, isCovered, nightGapFrom}` for each day from today to
 * the last covered day, and for at least ROSTER_DAYS. A day is covered if a
 * shift starts on it or lasts through it. `nightGapFrom` is the instant after
 * which a covered day has no pharmacy overnight. `shifts` is sorted by start.
 */
export function listCoverageDays(shifts, now, area) {
  const latestEnd = getLatestEnd(shifts);
  const days = [];
  let nearbyShifts = [];
  let nextIndex = 0;
  let day = getAreaDay(now, area);
  while (days.length < MAX_PLANNED_DAYS) {
    const start = toInstant(day, '00:00', area);
    if (days.length >= ROSTER_DAYS && start >= latestEnd) {
      break;
    }
    const windowEnd = toInstant(addCalendarDays(day, 2), '00:00', area);
    while (
      nextIndex < shifts.length &&
      toMs(shifts[nextIndex].starts_at) < windowEnd
    ) {
      nearbyShifts.push(shifts[nextIndex]);
      nextIndex += 1;
    }
    nearbyShifts = nearbyShifts.filter(shift => toMs(shift.ends_at) > start);
    days.push(describeDay(day, nearbyShifts, now, area));
    day = addCalendarDays(day);
  }
  const lastCoveredIndex = days.findLastIndex(({ isCovered }) => isCovered);
  return days.slice(0, Math.max(ROSTER_DAYS, lastCoveredIndex + 1));
}

/** Merges each run of uncovered `days` into its first, and sets `lastDay`. */
export function mergeGaps(days) {
  const merged = [];
  for (const entry of days) {
    const previous = merged.at(-1);
    if (previous && !previous.isCovered && !entry.isCovered) {
      previous.lastDay = entry.day;
    } else {
      merged.push({ ...entry, lastDay: entry.day });
    }
  }
  return merged;
}

/** Returns the last day before the first gap, or null if today is uncovered. */
export function getLastCoveredDay(days) {
  const gapIndex = days.findIndex(({ isCovered }) => !isCovered);
  return (gapIndex < 0 ? days.at(-1) : days[gapIndex - 1])?.day ?? null;
}
