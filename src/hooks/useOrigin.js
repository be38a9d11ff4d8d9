import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  distanceBetween,
  formatDistance,
  walkingMinutes,
} from '@civar/domain/distance';
import { selectOriginPlace } from '../redux/guide';

// A larger accuracy radius means that only coarse location was granted.
const COARSE_ACCURACY_M = 500;

/** Returns the place selected with "Measure from here", if any. */
export const useOriginPlace = () => useSelector(selectOriginPlace);

/** Returns the origin for distances, or null while it is unknown. */
export const useOrigin = () =>
  useSelector(state => selectOriginPlace(state) ?? state.location.position);

/** Returns `{label, walkMinutes}`, or null if there is no origin. */
export function useDistance(place) {
  const { language } = useTranslation().i18n;
  const origin = useOrigin();
  if (!origin || origin.id === place.id) {
    return null;
  }
  const metres = distanceBetween(origin, place);
  return origin.accuracy > COARSE_ACCURACY_M
    ? { label: `~${formatDistance(Math.max(metres, 1000), language)}` }
    : {
        label: formatDistance(metres, language),
        walkMinutes: walkingMinutes(metres),
      };
}
