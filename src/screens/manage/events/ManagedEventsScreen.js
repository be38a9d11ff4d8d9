import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EVENT_STATUSES } from '@civar/domain/events';
import { formatEventSchedule } from '@civar/domain/format/events';
import { joinWithDot } from '@civar/domain/format/text';
import { useManagedEventsInfiniteQuery } from '../../../api/manage/events';
import EventImage from '../../../components/events/EventImage';
import ListRow from '../../../components/ListRow';
import { useDates } from '../../../hooks/useDates';
import { RADIUS } from '../../../styles/metrics';
import ListScreen from '../kit/ListScreen';
import EventStatusBadge from './EventStatusBadge';

function ManagedEventRow({ event }) {
  const navigation = useNavigation();
  const dates = useDates();
  return (
    <ListRow
      leading={
        <EventImage event={event} size="small" style={styles.thumbnail} />
      }
      title={event.title}
      hint={joinWithDot(formatEventSchedule(event, dates), event.place?.name)}
      onPress={() => navigation.navigate('ManagedEvent', { id: event.id })}
    >
      <EventStatusBadge event={event} />
    </ListRow>
  );
}

export default function ManagedEventsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('tabs.events')}
      useListQuery={useManagedEventsInfiniteQuery}
      statuses={EVENT_STATUSES}
      renderRow={event => <ManagedEventRow event={event} />}
      add={{
        label: t('managedEvents.new'),
        onPress: () => navigation.navigate('EventEditor'),
      }}
      empty={{
        title: t('managedEvents.empty'),
        hint: t('managedEvents.emptyHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
});
