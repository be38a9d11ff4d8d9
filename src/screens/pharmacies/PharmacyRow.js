import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDot } from '@civar/domain/format/text';
import IconButton from '../../components/IconButton';
import { useDirections } from '../../components/places/Directions';
import StatusLine from '../../components/places/StatusLine';
import { useCenterDistanceLabel, useDistance } from '../../hooks/useOrigin';
import CallRow from './CallRow';

export default memo(function PharmacyRow({ place }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const distance = useDistance(place);
  const centerDistance = useCenterDistanceLabel(place);
  return (
    <CallRow
      contact={place}
      hint={joinWithDot(
        distance?.label,
        place.landmark || place.address || centerDistance,
      )}
      extra={
        <IconButton
          kind="tonal"
          icon="directions"
          label={t('place.directionsNamed', { name: place.name })}
          onPress={() => openDirections(place)}
        />
      }
    >
      <StatusLine place={place} />
    </CallRow>
  );
});
