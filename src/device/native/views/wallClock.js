import { lightFormat } from 'date-fns/lightFormat';

const MODES = {
  // Android reads a calendar's bounds in the phone's zone whichever zone it is
  // given, so a day is noon there.
  date: {
    fallback: () => lightFormat(new Date(), 'yyyy-MM-dd'),
    toDate: text => new Date(`${text}T12:00:00`),
    toText: date => lightFormat(date, 'yyyy-MM-dd'),
  },
  // UTC has no hour that summer time skips.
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
export function wallClock({ mode, min, max }) {
  const { timeZoneName, fallback, toDate, toText } = MODES[mode];
  // The picker throws when its bounds cross.
  const last = min && max && max < min ? min : max;

  function clamp(text) {
    if (min && text < min) {
      return min;
    }
    return last && text > last ? last : text;
  }

  return {
    pickerProps: {
      mode,
      timeZoneName,
      minimumDate: min ? toDate(min) : undefined,
      maximumDate: last ? toDate(last) : undefined,
    },
    toDate: text => toDate(clamp(text || fallback())),
    toText: date => clamp(toText(date)),
  };
}
