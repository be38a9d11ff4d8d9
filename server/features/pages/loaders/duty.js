import {
  filterShiftsByDay,
  getDutyState,
  listRosterDays,
} from '@civar/domain/duty';
import { formatShiftForSharing } from '@civar/domain/format/shifts';
import { joinWithDot } from '@civar/domain/format/text';
import { buildSharePath } from '@civar/domain/links';
import { createPlaceStatusGetter } from '@civar/domain/status';
import { compareNames } from '@civar/domain/text';
import { loadPublicRoster } from '../../duty/publicRoster.js';
import { loadPublicCards } from '../../places/cachedCards.js';
import { expireWithClock } from './expiry.js';

const COMING_DAY_COUNT = 7;

/** Loads `{current, later, published, shifts}`, A–Z by pharmacy. */
export async function loadDuty(context, scope) {
  const roster = await loadPublicRoster(context, scope);
  const shifts = roster.shifts.toSorted((a, b) =>
    compareNames(a.pharmacy.name, b.pharmacy.name),
  );
  const startTimes = shifts.map(shift => shift.starts_at);
  expireWithClock(scope, startTimes);
  return { ...getDutyState(shifts, scope.now, context.area), shifts };
}

const listComingDays = (shifts, now, area) =>
  listRosterDays(now, area)
    .slice(1, 1 + COMING_DAY_COUNT)
    .map(day => ({ day, shifts: filterShiftsByDay(shifts, day, area) }))
    .filter(rosterDay => rosterDay.shifts.length > 0);

async function loadPharmacies({ db, area }, scope, shifts) {
  const getStatus = createPlaceStatusGetter(scope.now, area, shifts);
  const cards = await loadPublicCards(db, scope, 'pharmacy');
  return cards.map(place => ({ place, status: getStatus(place) }));
}

export async function loadDutyView(context, scope) {
  const { area, t, dates } = context;
  const duty = await loadDuty(context, scope);
  const summaries = duty.current.map(
    shift =>
      `${shift.pharmacy.name} (${formatShiftForSharing(shift, t, dates)})`,
  );
  return {
    template: 'duty',
    path: buildSharePath('duty'),
    title: t('duty.title'),
    description: joinWithDot(...summaries),
    data: {
      duty,
      comingDays: listComingDays(duty.shifts, scope.now, area),
      // With nobody on duty, a pharmacy may still be open by its usual hours.
      pharmacies:
        duty.current.length === 0
          ? await loadPharmacies(context, scope, duty.shifts)
          : [],
    },
  };
}
