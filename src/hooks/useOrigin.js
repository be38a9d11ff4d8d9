import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  getDistanceMetres,
  formatDistance,
  getWalkingMinutes,
} from '@civar/domain/distance';
import { selectOriginPlace } from '../redux/guide';
import { useArea } from './useArea';

// A larger accuracy radius means that only coarse location was granted.
const COARSE_ACCURACY_M = 500;

/** Returns the place selected with "Measure from here", if any. */
export const useOriginPlace = () => useSelector(selectOriginPlace);

/** Returns the origin for distances, or null while it is unknown. */
export const useOrigin = () =>
  useSelector(state => selectOriginPlace(state) ?? state.location.position);

/** Returns `{metres, label, walkMinutes}`, or null if there is no origin. */
export function useDistance(place) {
  const { language } = useTranslation().i18n;
  const origin = useOrigin();
  if (!origin || origin.id === place.id) {
    return null;
  }
  const metres = getDistanceMetres(origin, place);
  return origin.accuracy > COARSE_ACCURACY_M
    ? { metres, label: `~${formatDistance(Math.max(metres, 1000), language)}` }
    : {
        metres,
        label: formatDistance(metres, language),
        walkMinutes: getWalkingMinutes(metres),
      };
}

/**
 * Returns the distance of `place` from the area's centre in words, or null if
 * there is an origin. It distinguishes namesakes that have no address.
 */
export function useCenterDistanceLabel(place) {
  const { t, i18n } = useTranslation();
  const { center } = useArea();
  if (useOrigin()) {
    return null;
  }
  const distance = formatDistance(
    getDistanceMetres(center, place),
    i18n.language,
  );
  return t('place.fromCenter', { distance });
}
