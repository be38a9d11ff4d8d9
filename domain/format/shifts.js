import { MINUTE, toMs } from '../areaTime.js';
import { getDutyEnd, findSuccessorShifts } from '../duty.js';
import { getTimeParams } from './status.js';

function formatShiftRange(shift, t, dates, pattern) {
  const [from, to] = [shift.starts_at, shift.ends_at].map(
    instant =>
      `${dates.formatDay(dates.getDay(instant), pattern)} ${dates.formatTime(instant)}`,
  );
  return t('duty.span', { from, to });
}

/** Returns Badge props for a current, upcoming or future shift. */
export function describeShift(shift, { current, later, shifts }, t, dates) {
  if (current.includes(shift)) {
    const label = t(
      'status.onDuty',
      getTimeParams(getDutyEnd(shift, shifts), dates),
    );
    return { tone: 'ok', icon: 'clock-outline', label };
  }
  const label = later.includes(shift)
    ? t('duty.from', getTimeParams(shift.starts_at, dates))
    : formatShiftRange(shift, t, dates, 'shortWeekday');
  return { tone: 'info', icon: 'calendar-clock', label };
}

/** Returns Banner props in the last hour of `shift`; otherwise null. */
export function describeHandover(shift, { current, shifts }, t, dates) {
  const successors =
    current.includes(shift) && findSuccessorShifts(shift, shifts, dates.now);
  if (!successors) {
    return null;
  }
  const count = Math.ceil((getDutyEnd(shift, shifts) - dates.now) / MINUTE);
  const [next] = successors;
  return {
    title: t('duty.endsIn', { count }),
    hint:
      next &&
      t(toMs(next.starts_at) > dates.now ? 'duty.takeover' : 'duty.staysOn', {
        name: next.pharmacy.name,
        time: dates.formatTime(next.starts_at),
      }),
  };
}

/** Uses absolute dates, because the message may be read on another day. */
export const formatShiftForSharing = (shift, t, dates) =>
  t('duty.shared', { span: formatShiftRange(shift, t, dates, 'short') });
