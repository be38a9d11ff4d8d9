import {
  getWeekRange,
  hasEventEnded,
  isEventInRange,
} from '@civar/domain/events';
import { useArea } from '../../hooks/useArea';
import { useNow } from '../../hooks/useNow';

/**
 * Returns the predicates for `filters`. They run on the device, so that a
 * cached list stays correct as time passes.
 */
export function useEventFilter({ past = false, thisWeek = false }) {
  const now = useNow();
  const area = useArea();
  const week = thisWeek && area && getWeekRange(now, area);
  const matchesWeek = event => !week || isEventInRange(event, week);
  return {
    matchesWeek,
    matchesFilters: event =>
      hasEventEnded(event, now) === past && matchesWeek(event),
  };
}
