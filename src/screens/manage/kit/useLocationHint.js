import { useTranslation } from 'react-i18next';
import { getDistanceMetres, formatDistance } from '@civar/domain/distance';
import { useArea } from '../../../hooks/useArea';

/**
 * Returns a function that distinguishes places with the same name: by address,
 * by landmark, or else by distance from the area's centre.
 */
export function useLocationHint() {
  const { t, i18n } = useTranslation();
  const { center } = useArea();
  return place =>
    place.address ||
    place.landmark ||
    t('place.fromCenter', {
      distance: formatDistance(getDistanceMetres(center, place), i18n.language),
    });
}
