import {
  DAY,
  HOUR,
  addCalendarDays,
  getAreaDay,
  countDaysBetween,
  toInstant,
  getNextTimeOfDay,
} from '@civar/domain/areaTime';
import { SHIFT_NOTE_LENGTH } from '@civar/domain/schemas/shift';
import { namesTime, scanCalendar, untilTime } from './calendarText.js';
import { fallsOn, resolveDay, seemsMonthFirst } from './days.js';

// Small towns hand over once a week. '08:30–09:00' most likely ends next day.
const LONGEST_USUAL = 8 * DAY;
const SHORTEST_USUAL = HOUR;

function spanOf({ startTime, endTime }, [firstDay, lastDay], area) {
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

/** What a note seems to say of the hours, for the editor to confirm. */
function proposedHours({ when, note }, area) {
  const { times } = scanCalendar(note, area);
  const [from, to] = times.length === 2 && namesTime(note) ? times : [];
  return { startTime: when.startTime ?? from, endTime: untilTime(note) ?? to };
}

/** The first reason to ask the editor about a shift that could be read. */
function doubtAbout({ entry, when, days, span, monthFirst }, area) {
  const { startTime, endTime, weekday } = when;
  const until = untilTime(entry.note);
  const length = span.end - span.start;
  // A last day with no time may be the day of the handover, or the one before.
  const endIsOpen =
    days[1] && !endTime && (startTime || countDaysBetween(...days) > 1);
  const doubts = {
    long_note: entry.note.length > SHIFT_NOTE_LENGTH,
    month_first: monthFirst && when.dates.some(date => date.separator),
    wrong_weekday: weekday !== undefined && !fallsOn(days[0], weekday),
    unsure_date: when.guess === 'day',
    time_in_note: endTime
      ? until && getNextTimeOfDay(until, span.start, area) !== span.end
      : namesTime(entry.note),
    unsure_hours:
      when.guess === 'hours' ||
      endIsOpen ||
      (!endTime && (when.hasWords || entry.mayDiffer)),
    unusual_length:
      length > LONGEST_USUAL || (length <= SHORTEST_USUAL && !days[1]),
  };
  return Object.keys(doubts).find(reason => doubts[reason]) ?? null;
}

const unreadable = problem => ({ starts_at: null, ends_at: null, problem });

function readShift(entry, { area, today, monthFirst }) {
  const { when } = entry;
  const days = when.dates.map((date, at) =>
    resolveDay(date, at === 0 ? when.weekday : undefined, today),
  );
  if (days.length === 0) {
    return unreadable(when.problem ? 'bad_date' : 'no_date');
  }
  if (days.includes(null) || when.problem) {
    return unreadable(days.includes(null) ? 'bad_date' : when.problem);
  }
  const span = spanOf(
    when.endTime ? when : proposedHours(entry, area),
    days,
    area,
  );
  if (span.end <= span.start) {
    return {
      ...unreadable('ends_before_start'),
      starts_at: new Date(span.start).toISOString(),
    };
  }
  return {
    starts_at: new Date(span.start).toISOString(),
    ends_at: new Date(span.end).toISOString(),
    problem: doubtAbout({ entry, when, days, span, monthFirst }, area),
  };
}

/** Each dated entry's `{starts_at, ends_at, problem}`. */
export function readShifts(entries, area, now) {
  const context = {
    area,
    today: getAreaDay(now, area),
    monthFirst: seemsMonthFirst(entries.flatMap(({ when }) => when.dates)),
  };
  return entries.map(entry => readShift(entry, context));
}
