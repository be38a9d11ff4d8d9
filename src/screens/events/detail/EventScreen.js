import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCachedEvent } from '../../../api/cachedEvents';
import { useEventQuery } from '../../../api/events';
import Banner from '../../../components/Banner';
import EventImage from '../../../components/events/EventImage';
import DetailScreen from '../../../components/layout/DetailScreen';
import ThemedText from '../../../components/ThemedText';
import { GUTTER } from '../../../styles/metrics';
import AttendanceBar from './AttendanceBar';
import EventFacts from './EventFacts';
import ReminderCard from './ReminderCard';
import { useAttendance } from './useAttendance';
import { useShareAction } from './useShareAction';

const renderCover = event =>
  event.image_url && (
    <EventImage event={event} size="large" style={styles.cover} />
  );

export default function EventScreen({ route }) {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.id);
  const cachedEvent = useSelector(state =>
    selectCachedEvent(state, route.params.id),
  );
  const event = cachedEvent ?? query.currentData;
  const [attendance, changeAttendance] = useAttendance(event);

  return (
    <DetailScreen
      white
      query={{ ...query, currentData: event }}
      title={event?.title}
      actions={[useShareAction(event)]}
      cover={renderCover}
      footer={() => (
        <AttendanceBar
          event={event}
          attendance={attendance}
          onChange={changeAttendance}
        />
      )}
    >
      {() => (
        <View style={styles.content}>
          {event.status === 'cancelled' && (
            <Banner
              tone="bad"
              icon="calendar-remove"
              title={t('events.cancelledBanner')}
            />
          )}
          <ThemedText variant="display" heading={1}>
            {event.title}
          </ThemedText>
          <EventFacts event={event} />
          {Boolean(event.body) && (
            <ThemedText selectable>{event.body}</ThemedText>
          )}
          <ReminderCard
            event={event}
            attendance={attendance}
            onChange={changeAttendance}
          />
        </View>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER },
});
