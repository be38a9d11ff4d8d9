import { getNextTimeOfDay, toMs } from '@civar/domain/areaTime';
import { loadPublicRoster } from '../duty/publicRoster.js';

/** Returns the next start or end of a shift, or the next handover if sooner. */
async function loadNextDutyChange(services, scope) {
  const { area } = services;
  const { shifts } = await loadPublicRoster(services, scope);
  const changeTimes = shifts
    .flatMap(shift => [toMs(shift.starts_at), toMs(shift.ends_at)])
    .filter(time => time > toMs(scope.now));
  const handover = getNextTimeOfDay(area.duty_handover, scope.now, area);
  const nextChange = Math.min(handover, ...changeTimes);
  scope.expireAt(nextChange);
  return nextChange;
}

/**
 * Returns a hook that makes an open page reload when the duty changes. A
 * periodic reload could replace a valid page with an error on a weak signal.
 */
export const createDutyRefreshHook = services => async (_request, reply) => {
  const { cache, clock } = services;
  const { value: nextChange } = await cache.load('next-duty-change', scope =>
    loadNextDutyChange(services, scope),
  );
  const delaySeconds = Math.ceil((nextChange - clock.now()) / 1000);
  reply.header('refresh', Math.max(delaySeconds, 1));
};
