import { toMs } from '../areaTime.js';

/** Returns the index of the first span that ends after `instant`. */
function findFirstEndingAfter(spans, instant) {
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
 * Returns a stateful `detectClash(shift)`. If `shift` overlaps neither
 * `savedShifts` nor an earlier accepted shift of its pharmacy, it is accepted
 * and the result is null. Otherwise the result is `{status, other}`: 'exists'
 * if `other` has equal times, or else 'overlap'.
 */
export function createClashDetector(savedShifts) {
  const spansByPharmacy = new Map();

  function detectClash(shift) {
    const [start, end] = [toMs(shift.starts_at), toMs(shift.ends_at)];
    const spans = spansByPharmacy.get(shift.pharmacy_place_id) ?? [];
    const index = findFirstEndingAfter(spans, start);
    const next = spans[index];
    if (next?.start < end) {
      const isSame = next.start === start && next.end === end;
      return { status: isSame ? 'exists' : 'overlap', other: next.shift };
    }
    spans.splice(index, 0, { start, end, shift });
    spansByPharmacy.set(shift.pharmacy_place_id, spans);
    return null;
  }

  savedShifts.forEach(detectClash);
  return detectClash;
}
