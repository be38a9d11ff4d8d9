import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../Button';
import Card from '../../Card';
import { useDirections } from '../../places/Directions';
import PlaceRow from '../../places/PlaceRow';

export default function LinkedPlaceCard({ place }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  return (
    <Card outlined>
      <PlaceRow place={place} />
      <Button
        compact
        kind="tonal"
        icon="directions"
        label={t('place.directions')}
        name={t('place.directionsNamed', { name: place.name })}
        onPress={() => openDirections(place)}
        style={styles.directions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  directions: { marginHorizontal: 16, marginBottom: 16 },
});
