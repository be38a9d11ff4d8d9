import {
  DAY,
  addCalendarDays,
  getAreaDay,
  countDaysBetween,
  toInstant,
  getNextTimeOfDay,
} from '@civar/domain/areaTime';
import { MAX_SHIFT_NOTE_LENGTH } from '@civar/domain/schemas/shift';
import {
  MAX_SHIFT_DAYS,
  MIN_USUAL_DURATION,
} from '@civar/domain/roster/shiftTimes';
import { mentionsTime, scanCalendar, parseUntilTime } from './calendarText.js';
import { isOnWeekday, resolveDay, isMonthFirst } from './days.js';

// Some small towns have weekly shifts.
const MAX_USUAL_DURATION = 8 * DAY;

function parseHours(text, area) {
  const { times } = scanCalendar(text, area);
  const [start, end] = times.length === 2 && mentionsTime(text) ? times : [];
  return { start, end: parseUntilTime(text) ?? end };
}

function computeSpan({ startTime, endTime }, [firstDay, lastDay], area) {
  const handover = area.duty_handover;
  const start = toInstant(firstDay, startTime ?? handover, area);
  if (endTime) {
    return {
      start,
      end: lastDay
        ? toInstant(lastDay, endTime, area)
        : getNextTimeOfDay(endTime, start, area),
    };
  }
  const endDay =
    lastDay && lastDay !== firstDay ? lastDay : addCalendarDays(firstDay);
  return {
    start,
    end: toInstant(endDay, startTime < handover ? startTime : handover, area),
  };
}

/**
 * Infers hours from the entry's `note`, or else from `hoursCaption`, for the
 * editor to confirm.
 */
function proposeHours({ schedule, note }, { area, hoursCaption }) {
  const [noteHours, captionHours] = [note, hoursCaption].map(text =>
    parseHours(text, area),
  );
  return {
    startTime: schedule.startTime ?? noteHours.start ?? captionHours.start,
    endTime: noteHours.end ?? captionHours.end,
  };
}

/** Returns the first reason that a valid shift needs confirmation, or null. */
function findAmbiguity(
  { entry, days, span },
  { area, monthFirst, hoursCaption },
) {
  const { schedule } = entry;
  const { startTime, endTime, weekday } = schedule;
  const until = parseUntilTime(entry.note);
  const duration = span.end - span.start;
  // An end date with no time may be inclusive or exclusive.
  const isEndAmbiguous =
    days[1] &&
    !endTime &&
    (startTime || !schedule.hasEndColumn || countDaysBetween(...days) > 1);
  const ambiguities = {
    long_note: entry.note.length > MAX_SHIFT_NOTE_LENGTH,
    month_first: monthFirst && schedule.dates.some(date => date.separator),
    wrong_weekday: weekday !== undefined && !isOnWeekday(days[0], weekday),
    unsure_date: schedule.inferred === 'day',
    time_in_note: endTime
      ? until && getNextTimeOfDay(until, span.start, area) !== span.end
      : mentionsTime(entry.note),
    time_in_caption: !endTime && hoursCaption,
    unsure_hours:
      schedule.inferred === 'hours' ||
      isEndAmbiguous ||
      (!endTime && (schedule.hasWords || entry.mayDiffer)),
    unusual_length:
      duration > MAX_USUAL_DURATION ||
      (duration <= MIN_USUAL_DURATION && !days[1]),
  };
  return Object.keys(ambiguities).find(reason => ambiguities[reason]) ?? null;
}

function findSpanProblem({ start, end }) {
  if (end <= start) {
    return 'ends_before_start';
  }
  return end - start > MAX_SHIFT_DAYS * DAY ? 'shift_too_long' : null;
}

const createInvalidShift = problem => ({
  starts_at: null,
  ends_at: null,
  problem,
});

const resolveDays = ({ dates, weekday }, today) =>
  dates.map((date, index) =>
    resolveDay(date, index === 0 ? weekday : undefined, today),
  );

/** True for ranges such as 2-8 and 9-15, and false for 2-9 and 9-16. */
function hasInclusiveRanges(entries, today) {
  const ranges = entries
    .map(({ schedule }) => resolveDays(schedule, today))
    .filter(
      ([first, last]) => first && last && countDaysBetween(first, last) > 1,
    );
  const firstDays = new Set(ranges.map(([first]) => first));
  return (
    ranges.some(([, last]) => firstDays.has(addCalendarDays(last))) &&
    !ranges.some(([, last]) => firstDays.has(last))
  );
}

function readShift(entry, context) {
  const { area, today, inclusiveRanges } = context;
  const { schedule } = entry;
  const days = resolveDays(schedule, today);
  if (days.length === 0) {
    return createInvalidShift(schedule.problem ? 'bad_date' : 'no_date');
  }
  if (days.includes(null) || schedule.problem) {
    return createInvalidShift(
      days.includes(null) ? 'bad_date' : schedule.problem,
    );
  }
  const includesLastDay = inclusiveRanges && days[1] && !schedule.endTime;
  const span = computeSpan(
    schedule.endTime ? schedule : proposeHours(entry, context),
    includesLastDay ? [days[0], addCalendarDays(days[1])] : days,
    area,
  );
  const spanProblem = findSpanProblem(span);
  if (spanProblem) {
    return {
      ...createInvalidShift(spanProblem),
      starts_at: new Date(span.start).toISOString(),
    };
  }
  return {
    starts_at: new Date(span.start).toISOString(),
    ends_at: new Date(span.end).toISOString(),
    problem: findAmbiguity({ entry, days, span }, context),
  };
}

/** Returns `{starts_at, ends_at, problem}` for each of `entries`. */
export function readShifts(entries, { area, now, hoursCaption }) {
  const today = getAreaDay(now, area);
  const context = {
    area,
    hoursCaption,
    today,
    inclusiveRanges: hasInclusiveRanges(entries, today),
    monthFirst: isMonthFirst(entries.flatMap(({ schedule }) => schedule.dates)),
  };
  return entries.map(entry => readShift(entry, context));
}
