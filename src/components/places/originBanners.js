import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../Banner';
import { useDevice } from '../../device/DeviceContext';
import { useOriginPlace, useOrigin } from '../../hooks/useOrigin';
import { originPlaceChanged } from '../../redux/slices/prefs';
import { updatePosition } from '../../redux/slices/location';

/** Shown while a place is the distance origin; its action resets the origin. */
export function OriginPlaceBanner({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const originPlace = useOriginPlace();
  if (!originPlace) {
    return null;
  }
  return (
    <Banner
      icon="map-marker-radius-outline"
      title={t('location.measuring', { name: originPlace.name })}
      action={{
        label: t('location.reset'),
        onPress: () => dispatch(originPlaceChanged(null)),
      }}
      style={style}
    />
  );
}

/** Shown while the position is loading or unavailable. */
export function PositionBanner({ sortedByName, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useDevice();
  const origin = useOrigin();
  const error = useSelector(state => state.location.error);
  if (origin) {
    return null;
  }
  if (!error) {
    return (
      <Banner
        icon="crosshairs-gps"
        title={t('location.locating')}
        style={style}
      />
    );
  }
  const hint = t(`location.${error}Hint`);
  const action =
    error === 'denied'
      ? {
          label: t('location.openSettings'),
          onPress: () => links.openSettings(),
        }
      : {
          label: t('common.retry'),
          onPress: () => dispatch(updatePosition({ ask: true })),
        };
  return (
    <Banner
      icon="map-marker-off-outline"
      title={t(`location.${error}`)}
      hint={sortedByName ? `${t('location.sortedByName')} ${hint}` : hint}
      action={action}
      style={style}
    />
  );
}
