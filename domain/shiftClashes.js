import { toMs } from './areaTime.js';

/** The position of the first span that ends after `instant`. */
function firstEndingAfter(spans, instant) {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (spans[middle].end > instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Makes a judge of new shifts, to be called on each in turn. A shift that fits
 * among the `saved` ones and those let in before it gives null. Any other gives
 * `{status, other}`: 'exists' if `other` has the same times, else 'overlap'.
 */
export function clashFinder(saved) {
  const byPharmacy = new Map();

  function admit(shift) {
    const [start, end] = [toMs(shift.starts_at), toMs(shift.ends_at)];
    const spans = byPharmacy.get(shift.pharmacy_place_id) ?? [];
    const at = firstEndingAfter(spans, start);
    const next = spans[at];
    if (next?.start < end) {
      const isSame = next.start === start && next.end === end;
      return { status: isSame ? 'exists' : 'overlap', other: next.shift };
    }
    spans.splice(at, 0, { start, end, shift });
    byPharmacy.set(shift.pharmacy_place_id, spans);
    return null;
  }

  saved.forEach(admit);
  return admit;
}
