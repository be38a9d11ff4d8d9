import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../navigation/usePushScreen';
import Card from '../Card';
import IconLabel from '../IconLabel';
import ThemedText from '../ThemedText';
import EventImage from './EventImage';
import GoingCount from './GoingCount';

/** An event with a large cover. `children` are overlaid on the cover. */
export default function EventCard({ event, timeLabel, style, children }) {
  const pushScreen = usePushScreen();
  return (
    <Card onPress={() => pushScreen('Event', { id: event.id })} style={style}>
      <EventImage event={event} style={styles.cover}>
        {children}
      </EventImage>
      <View style={styles.text}>
        <View style={styles.summary}>
          <ThemedText variant="meta" font="bold" color="link">
            {timeLabel}
          </ThemedText>
          <GoingCount event={event} />
        </View>
        <ThemedText variant="title" lines={2}>
          {event.title}
        </ThemedText>
        {event.place && (
          <IconLabel icon="map-marker-outline">{event.place.name}</IconLabel>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 152, padding: 12 },
  text: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
