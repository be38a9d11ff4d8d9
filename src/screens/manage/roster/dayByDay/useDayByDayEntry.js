import { useState } from 'react';
import { addCalendarDays } from '@civar/domain/areaTime';
import {
  getLastCoveredDay,
  listCoverageDays,
} from '@civar/domain/roster/coverage';
import { createShiftTimes } from '@civar/domain/roster/shiftTimes';
import { useDates } from '../../../../hooks/useDates';
import { useDraftState } from '../useDraftState';

export const DRAFT_KEY = 'roster:dayByDay';

/**
 * State of day-by-day entry. `entries` are `{day, pharmacy, times}`. `day` is the
 * next day to assign. It starts after a restored draft's last entry, or else at
 * `initialDay` or the first gap in `savedShifts`.
 */
export function useDayByDayEntry(savedShifts, initialDay) {
  const { now, area, today } = useDates();
  const [{ entries, startTime, endTime }, updateDraft] = useDraftState(
    DRAFT_KEY,
    {
      entries: [],
      startTime: area.duty_handover,
      endTime: area.duty_handover,
    },
  );

  function getFirstGapDay() {
    const lastDay = getLastCoveredDay(listCoverageDays(savedShifts, now, area));
    return lastDay ? addCalendarDays(lastDay) : today;
  }

  const [day, setDay] = useState(() =>
    entries.length > 0
      ? addCalendarDays(entries.at(-1).day)
      : (initialDay ?? getFirstGapDay()),
  );

  function addEntry({ id, name }) {
    const times = createShiftTimes(day, area, { startTime, endTime });
    updateDraft({
      entries: [...entries, { day, pharmacy: { id, name }, times }],
    });
    setDay(addCalendarDays(day));
  }

  function undoEntry() {
    setDay(entries.at(-1).day);
    updateDraft({ entries: entries.slice(0, -1) });
  }

  return {
    entries,
    day,
    startTime,
    endTime,
    setDay,
    setHours: updateDraft,
    addEntry,
    undoEntry,
  };
}
