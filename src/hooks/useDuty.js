import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getDistanceMetres } from '@civar/domain/distance';
import { getDutyState } from '@civar/domain/duty';
import { selectShifts } from '../redux/guide';
import { useDates } from './useDates';
import { useOrigin } from './useOrigin';

/**
 * Returns the current duty state and all cached `shifts`, sorted by distance
 * from `from`: the origin, or the area's centre if the origin is unknown.
 */
export function useDuty() {
  const { now, area } = useDates();
  const from = useOrigin() ?? area.center;
  const cachedShifts = useSelector(selectShifts);
  return useMemo(() => {
    const getDistance = shift => getDistanceMetres(from, shift.pharmacy);
    const shifts = [...cachedShifts].sort(
      (a, b) => getDistance(a) - getDistance(b),
    );
    return { ...getDutyState(shifts, now, area), shifts, from };
  }, [cachedShifts, from, now, area]);
}
