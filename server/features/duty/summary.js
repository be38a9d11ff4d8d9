import { getEndOfDay } from '@civar/domain/areaTime';
import { ROSTER_DAYS } from '@civar/domain/duty';
import {
  MAX_PLANNED_DAYS,
  getLastCoveredDay,
  listCoverageDays,
} from '@civar/domain/roster/coverage';
import { listPublicShifts } from './queries.js';

/** Returns the `roster` field of GET /manage/summary. */
export async function loadRosterSummary({ db, clock, area }) {
  const now = clock.now();
  const shifts = await listPublicShifts(
    db,
    getEndOfDay(now, area, -1),
    getEndOfDay(now, area, MAX_PLANNED_DAYS),
  );
  const days = listCoverageDays(shifts, now, area);
  return {
    roster: {
      last_covered_day: getLastCoveredDay(days),
      days: days
        .slice(0, ROSTER_DAYS)
        .map(({ day, isCovered }) => ({ day, is_covered: isCovered })),
    },
  };
}
