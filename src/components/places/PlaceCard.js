import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCenterDistanceLabel } from '../../hooks/useOrigin';
import { useStatusLabel } from '../../hooks/useStatus';
import { CARD_GAP } from '../../styles/metrics';
import Badge from '../Badge';
import Card from '../Card';
import ThemedText from '../ThemedText';
import Distance from './Distance';
import PlaceImage from './PlaceImage';
import PlaceRow from './PlaceRow';
import Rating from './Rating';

const MIN_COVER_CARD_HEIGHT = 236;
const MIN_ROW_HEIGHT = 76;

const hasCover = place => place.photos.length > 0;

/** Returns how many of the first `places` are enough to fill `height` points. */
export function countCardsToFill(places, height) {
  let count = 0;
  for (let filled = 0; filled < height; count += 1) {
    const isCoverCard = count < places.length && hasCover(places[count]);
    filled += (isCoverCard ? MIN_COVER_CARD_HEIGHT : MIN_ROW_HEIGHT) + CARD_GAP;
  }
  return count;
}

function CoverCard({ place, where: locationLabel }) {
  const navigation = useNavigation();
  const status = useStatusLabel(place);
  return (
    <Card
      onPress={() => navigation.navigate('Place', { id: place.id })}
      style={[styles.card, styles.nameFirst]}
    >
      <View style={styles.text}>
        <View style={styles.line}>
          <ThemedText variant="title" lines={2} style={styles.grow}>
            {place.name}
          </ThemedText>
          <Rating place={place} />
        </View>
        <View style={styles.line}>
          <ThemedText
            variant="meta"
            color="muted"
            lines={1}
            style={styles.grow}
          >
            {locationLabel}
          </ThemedText>
          <Distance place={place} />
        </View>
      </View>
      <PlaceImage place={place} style={styles.cover}>
        {status && <Badge {...status} />}
      </PlaceImage>
    </Card>
  );
}

/** A place list item: a cover card, or a compact row if it has no photo. */
export default memo(function PlaceCard({ place }) {
  const centerDistance = useCenterDistanceLabel(place);
  const locationLabel = place.address || place.landmark || centerDistance;
  return hasCover(place) ? (
    <CoverCard place={place} where={locationLabel} />
  ) : (
    <Card style={styles.card}>
      <PlaceRow place={place} {...(locationLabel && { hint: locationLabel })} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  // Reversed so that screen readers announce the name before the cover.
  nameFirst: { flexDirection: 'column-reverse' },
  cover: { height: 172, padding: 12 },
  text: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
});
