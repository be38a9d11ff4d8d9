import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatDistance } from '@civar/domain/distance';
import { findNearbyPlaces } from '@civar/domain/places';
import Card from '../../../components/Card';
import Section from '../../../components/layout/Section';
import PlaceRow from '../../../components/places/PlaceRow';
import { selectCards } from '../../../redux/guide';

export default memo(function Nearby({ place }) {
  const { t, i18n } = useTranslation();
  const cards = useSelector(selectCards);
  const neighbours = useMemo(
    () => findNearbyPlaces(place, cards),
    [place, cards],
  );
  if (neighbours.length === 0) {
    return null;
  }
  return (
    <Section title={t('place.nearby')}>
      <Card divided>
        {neighbours.map(({ place: neighbour, metres }) => (
          <PlaceRow
            key={neighbour.id}
            place={neighbour}
            detail={t('place.away', {
              distance: formatDistance(metres, i18n.language),
            })}
            trailing={null}
            chevron
          />
        ))}
      </Card>
    </Section>
  );
});
