import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';

/**
 * Renders nothing if the device has no map or the map fails to load. Other
 * props go to the device's `Map`.
 */
export default function PlaceMap({ place, height = 140, style, ...mapProps }) {
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const [failed, setFailed] = useState(false);
  if (!Map || failed) {
    return null;
  }
  return (
    <Map
      pin={{ lat: place.lat, lng: place.lng }}
      label={t('place.map', { name: place.name })}
      onFail={() => setFailed(true)}
      style={[{ height }, style]}
      {...mapProps}
    />
  );
}
