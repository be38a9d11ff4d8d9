import { MINUTE, toMs } from '@civar/domain/areaTime';

/**
 * Expires a page with clock-dependent labels ('Closes in 12 min') at the next
 * whole minute, or earlier at the first of `instants` that is in the future.
 */
export function expireWithClock(scope, instants) {
  const nowMs = toMs(scope.now);
  scope.expireAt(nowMs - (nowMs % MINUTE) + MINUTE);
  instants
    .filter(instant => toMs(instant) > nowMs)
    .forEach(instant => scope.expireAt(instant));
}
