import { lightFormat } from 'date-fns/lightFormat';

const MODES = {
  // Android reads a calendar's bounds in the phone's zone whichever zone it is
  // given, so a day is noon there.
  date: {
    fallback: () => lightFormat(new Date(), 'yyyy-MM-dd'),
    toDate: text => new Date(`${text}T12:00:00`),
    toText: date => lightFormat(date, 'yyyy-MM-dd'),
  },
  // UTC has no daylight-saving gap.
  time: {
    timeZoneName: 'UTC',
    fallback: () => '12:00',
    toDate: text => new Date(`2020-01-01T${text}:00Z`),
    toText: date => date.toISOString().slice(11, 16),
  },
};

/**
 * Translates between wall-clock text and the Dates that the pickers work in.
 * Text is kept within the bounds here, as Android ignores them for a time.
 */
export function createWallClockAdapter({ mode, min, max }) {
  const { timeZoneName, fallback, toDate, toText } = MODES[mode];
  // The picker throws if `max` is before `min`.
  const validMax = min && max && max < min ? min : max;

  function clampText(text) {
    if (min && text < min) {
      return min;
    }
    return validMax && text > validMax ? validMax : text;
  }

  return {
    pickerProps: {
      mode,
      timeZoneName,
      minimumDate: min ? toDate(min) : undefined,
      maximumDate: validMax ? toDate(validMax) : undefined,
    },
    toDate: text => toDate(clampText(text || fallback())),
    toText: date => clampText(toText(date)),
  };
}
