import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { formatPhone } from '@civar/domain/phone';
import Card, { DividedList } from '../../../components/Card';
import SwitchRow from '../../../components/form/SwitchRow';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/ListRow';
import { useDirections } from '../../../components/places/Directions';
import PlaceMap from '../../../components/places/PlaceMap';
import { useLinks } from '../../../hooks/useLinks';
import { useOriginPlace } from '../../../hooks/useOrigin';
import { originPlaceChanged } from '../../../redux/slices/prefs';

export default memo(function Location({ place }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { call, open } = useLinks();
  const openDirections = useDirections();
  const isOrigin = useOriginPlace()?.id === place.id;
  const [primaryAddress, secondaryAddress] = [
    place.address,
    place.landmark,
  ].filter(Boolean);

  return (
    <Section title={t('place.location')}>
      <Card>
        <PlaceMap place={place} />
        <DividedList>
          {primaryAddress && (
            <ListRow
              icon="map-marker-outline"
              titleVariant="body"
              title={primaryAddress}
              hint={secondaryAddress}
              onPress={() => openDirections(place)}
            />
          )}
          {place.phone && (
            <ListRow
              icon="phone-outline"
              titleVariant="body"
              title={formatPhone(place.phone)}
              onPress={() => call(place.phone)}
            />
          )}
          {place.website && (
            <ListRow
              role="link"
              icon="web"
              titleVariant="body"
              title={place.website.replace(/^https?:\/\/|\/$/g, '')}
              onPress={() => open(place.website)}
            />
          )}
          <SwitchRow
            icon="map-marker-radius-outline"
            titleVariant="body"
            title={t('location.measureFrom')}
            hint={t('location.measureFromHint')}
            value={isOrigin}
            onChange={enabled =>
              dispatch(originPlaceChanged(enabled ? place.id : null))
            }
          />
        </DividedList>
      </Card>
    </Section>
  );
});
