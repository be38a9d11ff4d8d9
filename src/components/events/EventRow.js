import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../navigation/usePushScreen';
import { RADIUS } from '../../styles/metrics';
import Card from '../Card';
import IconLabel from '../IconLabel';
import ThemedText from '../ThemedText';
import EventBadges from './EventBadges';
import EventImage from './EventImage';
import GoingCount from './GoingCount';

export default memo(function EventRow({ event, timeLabel }) {
  const pushScreen = usePushScreen();
  return (
    <Card
      onPress={() => pushScreen('Event', { id: event.id })}
      style={styles.row}
    >
      <EventImage event={event} size="small" style={styles.thumbnail} />
      <View style={styles.text}>
        <ThemedText variant="meta" font="bold" color="link">
          {timeLabel}
        </ThemedText>
        <ThemedText variant="title" lines={2}>
          {event.title}
        </ThemedText>
        {event.place && (
          <IconLabel icon="map-marker-outline">{event.place.name}</IconLabel>
        )}
        <GoingCount event={event} />
        <EventBadges event={event} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 12 },
  thumbnail: { width: 88, height: 88, borderRadius: RADIUS.control },
  text: { flex: 1, justifyContent: 'center', gap: 4 },
});
